rules_version = '2';

// Whatever no rule allows is denied, so a collection that is absent here is server-only.
// The limits and enums repeat those of domain/src; test/rules takes its boundary values from there.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // A missing profile is an evaluation error, which denies the request.
    function getProfile(userId) {
      return get(/databases/$(database)/documents/profiles/$(userId)).data;
    }

    function isActiveProfile(profile) {
      return profile.get('suspendedAt', null) == null && profile.get('deletedAt', null) == null;
    }

    // Every write needs this: an ID token stays valid for an hour after suspension or deletion.
    function isActiveUser(userId) {
      return isUser(userId) && isActiveProfile(getProfile(userId));
    }

    function isModerator() {
      return isSignedIn()
        && getProfile(request.auth.uid).isModerator == true
        && isActiveUser(request.auth.uid);
    }

    // A composite id joins its parts with an underscore. Unlike `resource.data`, the id can
    // authorize a get or a delete of a missing document.
    function getIdPart(documentId, index) {
      return documentId.split('_')[index];
    }

    // Values

    function hasExactKeys(value, keys) {
      return value is map && value.keys().toSet() == keys.toSet();
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isSubset(value, allowedValues) {
      return value is list && value.hasOnly(allowedValues) && value.size() == value.toSet().size();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // The character class is the white space and the invisible characters of `trimText`.
    function isVisibleText(value, minLength, maxLength) {
      let blankPattern = '[\\s\\x0B\\p{Z}\\x85\\xAD\\x{200B}-\\x{200F}\\x{202A}-\\x{202E}'
        + '\\x{2060}-\\x{2069}\\x{2800}\\x{3164}\\x{FEFF}]*';
      return isText(value, minLength, maxLength) && !value.matches(blankPattern);
    }

    function isDocumentId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    // A null bound is open.
    function isRupeeRange(min, max) {
      return (min == null || (min is int && isNumberInRange(min, 0, 1000000)))
        && (max == null || (max is int && isNumberInRange(max, 500, 1000000)))
        && (min == null || max == null || min <= max);
    }

    // Accounts

    match /profiles/{userId} {
      function isValidProfileUpdate(profile) {
        return getChangedKeys().hasOnly(['name', 'gender', 'occupation', 'city', 'bio', 'lifestyleTags'])
          && isVisibleText(profile.name, 2, 40)
          && profile.gender in [null, 'female', 'male', 'other']
          && profile.occupation in ['student', 'professional', 'other']
          && isVisibleText(profile.city, 1, 80)
          && isText(profile.bio, 0, 300)
          && isSubset(profile.lifestyleTags, [
            'veg', 'non_veg', 'wfh', 'pet_lover', 'early_sleeper', 'night_owl', 'non_smoker',
            'smoker', 'no_alcohol', 'fitness', 'social', 'quiet', 'tidy'
          ]);
      }

      allow get: if isSignedIn();
      allow update: if isActiveUser(userId) && isValidProfileUpdate(request.resource.data);
    }

    match /profiles/{userId}/private/settings {
      // An absent field has the default of `settingsSchema`.
      function isValidSettingsUpdate(settings) {
        return getChangedKeys().hasOnly([
            'notifyMessages', 'notifyResponses', 'notifySearchAlerts', 'budgetMin', 'budgetMax',
            'openConversationId', 'openConversationRenewedAt'
          ])
          && settings.get('notifyMessages', true) is bool
          && settings.get('notifyResponses', true) is bool
          && settings.get('notifySearchAlerts', true) is bool
          && isRupeeRange(settings.get('budgetMin', null), settings.get('budgetMax', null));
      }

      function isValidOpenThreadLease(settings) {
        let conversationId = settings.get('openConversationId', null);
        let storedRenewedAt = resource.data.get('openConversationRenewedAt', null);
        return (conversationId == null || conversationId.matches('(listing|requirement)(_[A-Za-z0-9-]{1,64}){2}'))
          && settings.get('openConversationRenewedAt', null) in [null, storedRenewedAt, request.time];
      }

      allow get: if isUser(userId);
      allow update: if isActiveUser(userId)
        && isValidSettingsUpdate(request.resource.data)
        && isValidOpenThreadLease(request.resource.data);
    }

    // Posts

    function canGetPost(ownerField) {
      return isSignedIn() && (
        resource == null
        || resource.data.status != 'hidden'
        || isUser(resource.data[ownerField])
        || isModerator()
      );
    }

    function canListPosts(ownerField) {
      return isSignedIn()
        && (resource.data.status == 'active' || isUser(resource.data[ownerField]) || isModerator());
    }

    match /listings/{listingId} {
      allow get: if canGetPost('ownerId');
      allow list: if canListPosts('ownerId');
    }

    match /listings/{listingId}/private/location {
      allow get: if isSignedIn()
        && isUser(get(/databases/$(database)/documents/listings/$(listingId)).data.ownerId);
    }

    match /requirements/{requirementId} {
      allow get: if canGetPost('userId');
      allow list: if canListPosts('userId');
    }

    // Chat

    match /conversations/{conversationId} {
      function isParticipant(conversation) {
        return isSignedIn() && request.auth.uid in conversation.participantIds;
      }

      // The id is `{postType}_{postId}_{initiatorId}`.
      allow get: if resource == null ? isUser(getIdPart(conversationId, 2)) : isParticipant(resource.data);
      // A query is checked against its filters, so each field that the app filters on is named.
      allow list: if isParticipant(resource.data)
        || isUser(resource.data.participantB)
        || (isSignedIn() && request.auth.uid in resource.data.unreadUserIds);

      match /messages/{messageId} {
        function getConversation() {
          return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
        }

        function hasBlocked(blockerId, blockedId) {
          return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
        }

        // With `getConversation`, this makes 5 of the 10 lookups that a request may make.
        function canSendMessage(conversation) {
          return isParticipant(conversation)
            && isActiveProfile(getProfile(conversation.participantA))
            && isActiveProfile(getProfile(conversation.participantB))
            && !hasBlocked(conversation.participantA, conversation.participantB)
            && !hasBlocked(conversation.participantB, conversation.participantA);
        }

        function isValidMessage(message) {
          return hasExactKeys(message, ['senderId', 'body', 'clientId', 'createdAt'])
            && isUser(message.senderId)
            && isVisibleText(message.body, 1, 1000)
            && message.clientId == messageId
            && isDocumentId(messageId)
            && message.createdAt == request.time;
        }

        allow read: if isSignedIn() && isParticipant(getConversation());
        allow create: if isValidMessage(request.resource.data) && canSendMessage(getConversation());
      }
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return hasExactKeys(block, ['blockerId', 'blockedId'])
          && isUser(block.blockerId)
          && isDocumentId(block.blockedId)
          && block.blockedId != block.blockerId
          && blockId == block.blockerId + '_' + block.blockedId;
      }

      allow get: if isUser(getIdPart(blockId, 0)) || isUser(getIdPart(blockId, 1));
      allow list: if isUser(resource.data.blockerId) || isUser(resource.data.blockedId);
      allow create, update: if isActiveUser(getIdPart(blockId, 0)) && isValidBlock(request.resource.data);
      allow delete: if isActiveUser(getIdPart(blockId, 0));
    }

    // Saved listings and searches

    match /savedListings/{savedListingId} {
      function isValidSavedListing(savedListing) {
        return hasExactKeys(savedListing, ['userId', 'listingId', 'createdAt'])
          && isUser(savedListing.userId)
          && isDocumentId(savedListing.listingId)
          && savedListingId == savedListing.userId + '_' + savedListing.listingId
          && savedListing.createdAt == request.time;
      }

      allow get: if isUser(getIdPart(savedListingId, 0));
      allow list: if isUser(resource.data.userId);
      allow create, update: if isActiveUser(getIdPart(savedListingId, 0))
        && isValidSavedListing(request.resource.data);
      allow delete: if isActiveUser(getIdPart(savedListingId, 0));
    }

    match /savedSearches/{savedSearchId} {
      function isValidCenter(center) {
        return hasExactKeys(center, ['name', 'city', 'lat', 'lng'])
          && isVisibleText(center.name, 1, 80)
          && isVisibleText(center.city, 1, 80)
          && isNumberInRange(center.lat, 6, 38)
          && isNumberInRange(center.lng, 68, 98);
      }

      function areValidFilters(filters) {
        return hasExactKeys(filters, [
            'propertyTypes', 'minRent', 'maxRent', 'includesExtras', 'occupancies', 'furnishings',
            'amenities', 'gender', 'isGenderExclusive', 'availableBy'
          ])
          && isSubset(filters.propertyTypes, ['flat', 'room', 'pg'])
          && isRupeeRange(filters.minRent, filters.maxRent)
          && filters.includesExtras is bool
          && isSubset(filters.occupancies, ['single', 'shared'])
          && isSubset(filters.furnishings, ['full', 'semi', 'unfurnished'])
          && isSubset(filters.amenities, [
            'wifi', 'ac', 'parking', 'washing_machine', 'power_backup', 'meals', 'lift'
          ])
          && filters.gender in [null, 'female', 'male']
          && filters.isGenderExclusive is bool
          && (filters.availableBy == null || filters.availableBy.matches('\\d{4}-\\d{2}-\\d{2}'));
      }

      // The largest radius, 25 km, is under 0.3 degrees everywhere in India.
      function isValidAreaIndex(search) {
        return search.geohash3Cells.join(',').matches('[0-9a-z]{3}(,[0-9a-z]{3}){0,3}')
          && isNumberInRange(search.center.lat - search.minLat, 0, 0.3)
          && isNumberInRange(search.maxLat - search.center.lat, 0, 0.3)
          && isNumberInRange(search.center.lng - search.minLng, 0, 0.3)
          && isNumberInRange(search.maxLng - search.center.lng, 0, 0.3);
      }

      // Five ids for each user enforce the limit of five saved searches.
      function isValidSavedSearch(search) {
        let index = getIdPart(savedSearchId, 1);
        return hasExactKeys(search, [
            'userId', 'center', 'radiusKm', 'filters', 'geohash3Cells', 'minLat', 'maxLat',
            'minLng', 'maxLng', 'createdAt', 'lastViewedAt'
          ])
          && isUser(search.userId)
          && index.matches('[0-4]')
          && savedSearchId == search.userId + '_' + index
          && isValidCenter(search.center)
          && search.radiusKm is int
          && isNumberInRange(search.radiusKm, 1, 25)
          && areValidFilters(search.filters)
          && isValidAreaIndex(search)
          && search.createdAt == request.time
          && search.lastViewedAt == request.time;
      }

      allow get: if isUser(getIdPart(savedSearchId, 0));
      allow list: if isUser(resource.data.userId);
      allow create: if isActiveUser(getIdPart(savedSearchId, 0)) && isValidSavedSearch(request.resource.data);
      allow update: if isActiveUser(getIdPart(savedSearchId, 0))
        && getChangedKeys().hasOnly(['lastViewedAt'])
        && request.resource.data.lastViewedAt == request.time;
      allow delete: if isActiveUser(getIdPart(savedSearchId, 0));
    }

    // Moderation

    match /reports/{reportId} {
      allow read: if isModerator();
    }
  }
}

// Regular expression sources for English and romanised Hindi. They match lower-case text that has
// no apostrophes, currency signs or digit separators. Every gap is bounded, so matching is linear.

/** Matches any of `alternatives` as whole words. In them, " ~3 " skips up to 3 words of a clause. */
function buildPhrase(...alternatives: string[]): string {
  return `\\b(?:${alternatives.join('|').replace(/ ~(\d) /g, '(?: \\w+){0,$1} ')})\\b`;
}

const PAY = buildPhrase('pay|g ?pay|google ?pay|phone ?pe|paytm');
export const MONEY = buildPhrase(
  `${PAY}|paid|paying|payment|transfer|token|adv[ae]n[cs]e?|deposit|booking|amount|amt|money`,
  'fees?|charges?|rupees|pais[ae]|rupa?y[ae]|ha[zj]aa?r|bayana|\\d{3,6}|\\d{1,3} ?k',
);
const VISIT = buildPhrase(
  'visit(?:s|ing)?|view(?:ings?)?|see(?:ing)?|show(?:n|ing)?|com(?:e|ing)|meet(?:ing)?|tour',
  'inspect(?:ion)?|appointment|d[ei]kh\\w{0,7}|aane|milne',
);
const ACCESS = buildPhrase(
  `${VISIT}|address|location|photos|pics|owners? (?:ka )?(?:number|contact)`,
);
const KEYS = buildPhrase('keys?|chaa?bh?i(?:yan)?');
const NOT = buildPhrase(
  'no|not|never|nothing|nobody|zero|cannot|(?:do|does|did|wo|ca|is|should)nt',
);
const HINDI_NOT = buildPhrase('(?:nahin?|nhi|nai)(?! toh?\\b)|mat');
const SHARE = buildPhrase('tell|share|send|give|forward|read|provide|confirm|paste|type|reply');

export const PAYMENT_REQUEST = buildPhrase(
  // A first-person subject makes it an offer.
  `(?<!\\b(?:i|we|ill|main|mai) (?:\\w{1,6} ){0,2})(?:${PAY}|(?:send|transfer|give|make|complete|wire|upi|need|collect) ~3 ${MONEY})`,
  `(?:please|pls|kindly|just|to|first) deposit|deposit the|(?:by|after) (?:paying|sending)`,
  `${MONEY} ~4 (?:required|needed|compulsory|mandatory|must|be paid|lag(?:ega|egi|enge|ta))`,
  `${MONEY} ~4 (?:(?:bhej|daa?l|kar|kr|karwa|bhar|de) ?(?:o|do|de|iye|ein|dijiye|n[aei])|dijiye)`,
  `${MONEY} (?:do|first)|(?:first|pe?a?he?le) ${MONEY}`,
);
export const BEFORE_VISIT = buildPhrase(
  `(?:before|b4|prior to|ahead of|without)(?! ~2 ${MONEY}) ~4 ${ACCESS}`,
  `${VISIT} ~1 (?:se|ke) pe?a?he?le|bina ~1 (?:dekhe|visit)|dekhe bina`,
);
export const FOR_VISIT = buildPhrase(
  `(?:book|schedul|confirm|fix|arrang|get|unlock)(?:e|ing)? ~3 (?:${ACCESS}|slot)`,
  `(?:for|to) ~2 ${VISIT}|${ACCESS} ~2 ke? liye|dekhna hai toh?`,
);
export const PAYMENT_THEN_VISIT = buildPhrase(
  `${PAYMENT_REQUEST}.{0,60}\\b(?:then|after that|and (?:i|we|ill|get)|ph?ir|fir|tab(?:hi)?|uske baa?d),? ~7 ${ACCESS}`,
  `${ACCESS} ~6 (?:after|once) ~3 ${MONEY}`,
  `(?:(?:after|once) ~3 ${MONEY}|${MONEY} ~1 (?:ke? baa?d|\\w{1,6}te hi))[^.]{0,50}${ACCESS}`,
  `${PAYMENT_REQUEST}.{0,60}(?:${VISIT} ~3 (?:later|afterwards|baa?d me(?:in)?)|baa?d me(?:in)? ~1 ${VISIT})`,
);
export const WITHOUT_PAYMENT = buildPhrase(
  `(?:without|unless|until|till|before|bina|jab tak) ~3 ${MONEY}|${MONEY} ~1 bina|no ${MONEY},? no ${VISIT}`,
);
export const VISIT_FEE = buildPhrase(
  '(?:visit(?:ing|ors?)?|viewing|showing|inspection|entry|dekhne k[aei]|dikhane k[aei]) (?:fees?|charges?|deposit|amount|token)',
  `(?:gate|entry|visit(?:ing|ors?)?) ?(?:pass|card|id)[^.]{0,50}${MONEY}`,
  `${MONEY} ~7 (?:gate|entry|visit(?:ing|ors?)?) ?(?:pass|card|id)`,
);
export const PRESSURE = buildPhrase(
  'now|today|tonight|immediately|urgent(?:ly)?|asap|fast|quickly|hurry|right away|otherwise|or else|first',
  '(?:with)?in ~2 (?:hours?|min(?:ute)?s)|waiting|someone else|(?:many|other|more) (?:people|parties)',
  'hold|block|reserve|book|lock(?! in)|secure|to confirm|registration|verification|processing',
  'abhi|aaj|turant|jaldi|fatafat|[wv]arna|nahi toh?|kisi aur|pakka|pe?a?he?le',
);
/** Ties a payment to a visit, an agreement or a running tenancy. */
export const ORDINARY_PAYMENT = buildPhrase(
  `(?:after(?! that)|once|when|during)(?! ~3 ${MONEY}) ~3 (?:${VISIT}|seen|visited)|(?:if|once) you ~1 (?:liked?|happy|decide)`,
  `${VISIT} ~3 first|(?<!${MONEY} )first ${VISIT}|pe?a?he?le (?!${MONEY})(?:\\w+ ){0,2}${VISIT}`,
  `${VISIT} ~1 ke? baa?d|dekh ?(?:ke|kar)|pasand|visited|liked|have seen|thanks for ${VISIT}|in person`,
  'sign(?:ing|ed)?|(?:after|at|with) ~3 agreement|agreement ke|mov(?:e|ing) in|shift(?:ing)?',
  '(?:every|each|this|of the) months?|monthly|har mahine|bills?|your share',
);

export const QR_CODE = buildPhrase(
  'q ?r|qrcode|bar ?code|scan(?:ner|ning)?|(?:collect|payment|money|upi|pay|gpay|phonepe|paytm) request',
  '(?:accept|approve) ~2 request|request ~1 (?:accept|approve)',
);
export const RECEIVE_MONEY = buildPhrase(
  `rec(?:ei|ie)ve|refund(?:ed)?|credit(?:ed)?|cashback|claim|(?:get|collect|accept) ~3 ${MONEY}`,
  `(?:your|aa?pke|tumhare) (?:bank|account|khate)|(?:upi|your|enter) pin|wapas|(?:aa|mil) ?jaa?y?e\\w{2,3}`,
);
export const SCAN_REQUEST = buildPhrase(
  'scan ~3 (?:q ?r|qrcode|code|bar ?code)|scan (?:it|this|and|kar\\w{0,3}|kr\\w{0,3}|kijiye)',
  `${MONEY} ~4 (?:this|below|attached) (?:qr|scanner)|(?:is|iss|ye) (?:qr|scanner) ~1 (?:pe|par)`,
);
/** Where a code or a scan has an ordinary use. */
export const ON_PREMISES = buildPhrase(
  'my ?gate|gate(?! ?pass)|guard|watchman|reception|counter|desk|door|lock ?box|wi ?fi|delivery|menu|notice board',
);

const SECRET_CODE = buildPhrase(
  'o ?t ?p|one time (?:password|passcode|code|pin)|cvv|m ?pin|(?:upi|atm|card|banking) (?:pin|password)',
  '(?:verification|confirmation|security|login|sign in|sms|whatsapp) (?:wala )?code',
  '(?:[46]|four|six) ?(?:digits?|ank)(?! (?:pin ?code|postal))',
  '(?<!(?:pin|qr|postal|ifsc) )(?:code|digits) ~4 (?:got|get|rec(?:ei|ie)ved?|sent|came|come|sms|phone|mobile|aa?ya|aa?yega|bheja|gaya)',
  '(?:got|get|rec(?:ei|ie)ved?|sent|aa?ya) ~2 (?<!(?:pin|qr|postal|ifsc) )code|number ~4 sms|sms ~4 (?:number|code)',
);
export const CODE_REQUEST = buildPhrase(
  `(?<!\\b(?:i will|ill) )(?:${SHARE}|i need|whats?|let me know) ~5 ${SECRET_CODE}`,
  `${SECRET_CODE}.{0,70}\\b(?:${SHARE}|need it|what is it|let me know|bata\\w{0,4}|bta\\w{0,3}|bol(?:o|iye)?|bhej(?:o|iye|na| ?do| de\\w{0,2})|de ?do|dijiye|chahiye|kya)`,
  `${SECRET_CODE} (?:do|dena|please|pl[sz])`,
);

export const AWAY = buildPhrase(
  'abroad|overseas|offshore|onsite|nri|foreign|videsh|bahar|away from|(?:am|im) away|travell?ing',
  '(?:out of|outside|not in) (?:the )?(?:town|station|city|country|india)|(?:another|different|dusre) (?:city|state|she?a?har)',
  'army|navy|air ?force|military|defence|cisf|crpf|bsf|fauji?|border|posted (?:in|at|to)|posting|deployed|on a ship',
  '(?:got|been|was|am) transferred|transfer ho|relocated|(?:moved|shifted) to|settled in|in (?:the )?hospital',
  'uk|usa|(?:the|in) us|america|canada|australia|germany|europe|london|dubai|uae|qatar|saudi|singapore',
);
export const KEYS_BY_POST = buildPhrase(
  `(?:courier(?:ed|ing)?|parcel|post|ship|mail|dispatch|deliver) ~3 ${KEYS}`,
  `${KEYS} ~7 (?:courier(?:ed)?|parcel|post(?:ed)?|shipped|mailed|dispatched|delivered|dhl|fedex|blue ?dart|dtdc)`,
);
export const KEYS_SENT = buildPhrase(`send ~3 ${KEYS}|${KEYS} ~4 (?:sent|reach|bh[ei]j\\w{0,6})`);
export const VISIT_REFUSED = buildPhrase(
  `(?:${NOT}|unable)(?: (?:be|able|possible|available|to|allow|arrange|share|give|the|an?|any|site|flat|physical(?:ly)?|personally)){0,4} ${ACCESS}(?! ${MONEY})`,
  `${ACCESS}(?: (?:is|are|will|possible|allowed))? (?:not|isnt|${HINDI_NOT})`,
  `${HINDI_NOT} (?:dikha\\w{0,5}|(?:aa|mil) (?:sak|pa)\\w{2,5})|(?:aa|mil) ${HINDI_NOT}|(?:nobody|no one) ~3 show`,
);
export const VISIT_OFFERED = buildPhrase(
  `(?<!(?:nobody|no one) )(?:will|can|ill|happy to|please|lets) (?:${VISIT}|open)|(?:has|have) the ${KEYS}|${KEYS} (?:is|are) with`,
  '(?:be|am|im|get|come) back|back (?:on|in|by|next)|dikha (?:de|du)\\w{2,4}|dikhay?e\\w{2,3}|dekh (?:lo|lena|lijiye|sakte)|aa ja(?:o|na|iye)|ke paas',
  'tomorrow|kal|(?:this|next) week(?:end)?|(?:mon|tues|wednes|thurs|fri|satur|sun)day',
);

const SENSITIVE_TERM = buildPhrase(`${MONEY}|${SHARE}|ask|scan|qr|otp|code|pin|courier`);
/** A clause that denies, warns or asks about a term, or arranges a call, requests no money or code. */
export const HARMLESS_CLAUSE = buildPhrase(
  `(?<!\\bif (?:you |u )?(?:do )?)${NOT}(?! (?:worry|problem|issue|tension|risk|broker|brokerage|delay|miss|a (?:scam|fraud))) ~4 ${SENSITIVE_TERM}`,
  `(?<!\\bagar (?:\\w{1,9} ){0,3})${SENSITIVE_TERM}(?! ~3 (?:tension|chinta|fikar|problem|dikkat)) ~4 (?:${HINDI_NOT}|(?:not|isnt) (?:needed|required|necessary))`,
  `(?:${HINDI_NOT}|na) (?:de|de[nt]a|dein|dung[ai]|kare|karein|bhej\\w{0,4}|bata\\w{0,4}|chahiye)|without (?:any|paying)`,
  '(?<!\\b(?:not|no) (?:a )?)(?:scam(?:s|mers?|med)?|frauds?(?:ters?)?)(?! nahi)|beware|avoid|(?:if|agar) (?:anyone|anybody|someone|koi) (?!else)\\w+',
  '(?:do|should|shall|can|must|will) (?:i|we)|is there|do you (?:take|need|charge)|how much|kitn[aei]',
  '(?:call|message|text|ping|inform|let me know) ~4 (?:before|to)|pe?a?he?le ~1 (?:call|phone|bata)',
);

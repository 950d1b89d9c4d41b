// Regular expression sources for English and romanised Hindi. They match whole words of lower-case
// text with no apostrophes, currency signs or digit separators. Every gap is bounded, so matching
// takes linear time.

/** Matches any of `alternatives`. In them, " ~3 " skips up to 3 words of a clause. */
function buildPhrase(...alternatives: string[]): string {
  return `(?:${alternatives.join('|').replace(/ ~(\d) /g, '(?: \\w+){0,$1} ')})`;
}

const SENTENCE_GAP = '\\b[^.]{0,50} ';
const TEXT_GAP = '\\b.{0,60} ';

const PAY = buildPhrase('pay|g ?pay|google ?pay|phone ?pe|paytm');
export const MONEY = buildPhrase(
  `${PAY}|paid|paying|payment|transfer|token|adv[ae]n[cs]e?|deposit|booking|amount|amt|money|upfront`,
  '(?<=(?:the|pay|refundable|of) )security(?! guard)|fees?|charges?|rupees|pais[ae]|rupa?y[ae]|ha[zj]aa?r|bayana|\\d{3,6}|\\d{1,3} ?k',
);
const VISIT = buildPhrase(
  'visit(?:s|ing)?|view(?:ings?)?|see(?:ing)?|show(?:n|ing)?|com(?:e|ing)|meet(?:ing)?|tour',
  'inspect(?:ion)?|appointment|d[ei]kh\\w{0,7}|aane|milne|open the (?:flat|house|room)|take you|let you in',
);
const ACCESS = buildPhrase(
  `${VISIT}|address|location|photos|pics|owners? (?:ka )?(?:number|contact)s?`,
);
const KEYS = buildPhrase('keys?|chaa?bh?i(?:yan)?');
const NOT = buildPhrase(
  'no|not|never|nothing|nobody|zero|cannot|(?:do|does|did|wo|ca|is|should)nt',
);
const HINDI_NOT = buildPhrase('(?:nahin?|nhi|nai)(?! toh?\\b)|mat');
const SHARE = buildPhrase('tell|share|send|give|forward|read|provide|confirm|paste|type|reply');

const PAYMENT = buildPhrase(
  `(?:${PAY}|se?nd|transfer|put down|do(?= (?:the|payment))|deposit(?= (?:the|an?|one) )|give|make|complete|clear|wire|remit|upi)` +
    `(?: (?!(?:it|you|and|if|is|for|with|under|below|within|around|about|back|sure|details|receipt)\\b)\\w+){0,3}` +
    ` (?:${MONEY}|half|first month|months? rent)(?! (?:receipt|details|breakup|terms))`,
  `(?:please|pls|kindly|to|first) deposit ${MONEY}|deposit ${MONEY} (?:in|into|to) (?:my|this)`,
  `${PAY} (?:me )?(?:now|first|today|online|immediately)`,
);
/** An imperative, as in "send the token" or "2000 bhej do". */
export const PAYMENT_COMMAND = buildPhrase(
  `(?<!\\b(?:i|we|you|u|they|to|can|could|will|would|ill|id|youd|youll|tenants?|usually) )${PAYMENT}|(?:can|could) (?:you|u) ${PAYMENT}`,
  `${MONEY} ~4 (?:(?:bhej|bhijwa|daa?l(?:wa)?|bhar|(?:jama|transfer|payment|send|upi|${PAY}) ka?r(?:wa)?) ?(?:o|do|de|iye|ein|dijiye)|de ?(?:do|dijiye))`,
  `${MONEY} (?:do(?! \\w)|dijiye)|(?:${PAY}|payment|transfer|advance|deposit|jama|online) (?:ka?ro|kijiye|kariye)`,
);
/** A statement of terms, as in "a deposit is required", which is ordinary by itself. */
export const PAYMENT_TERM = buildPhrase(
  `(?<!\\b(?:i|we|ill|main|mai) (?:(?!you )\\w{1,6} ){0,2})(?:${PAYMENT}|${PAY})`,
  `(?:needs?|requires?|wants?|take|collect) ~3 (?:token|advance|deposit|amount|fee|upfront)|(?:by|after) (?:paying|sending)`,
  `${MONEY} ~4 (?:required|needed|compulsory|mandatory|must|be (?:paid|transferred|deposited)|lag(?:ega|egi|enge|t[aei])|(?:bhej|daa?l|ka?r|bhar|de) ?(?:de)?n[aei])`,
  `${MONEY} do|${MONEY} ${HINDI_NOT} (?:di?ya|diye|bhej[ae]|ki?ya)`,
);
/**
 * Replaces each PAYMENT_COMMAND and PAYMENT_TERM in the text. With those sources nested in other
 * phrases instead, V8 takes seconds to compile the patterns.
 */
export const PAYMENT_TAG = 'PAYMENT';
export const BEFORE_VISIT = buildPhrase(
  `(?:before|b4|prior to|ahead of|without)(?! ~2 ${MONEY}) ~5 ${ACCESS}`,
  `(?:rest|remaining|balance|half) ~3 (?:after|when|at) ~3 ${VISIT}|baa?ki ~2 ${VISIT}`,
  `${VISIT} ~1 (?:se|ke) pe?a?he?le|bina ~1 (?:dekhe|visit)|dekhe bina`,
);
export const MONEY_BEFORE_VISIT = buildPhrase(`${MONEY}\\b[^.,]{0,60},? ${BEFORE_VISIT}`);
const FOR_VISIT = buildPhrase(
  `(?:book|schedul|confirm|fix|arrang|get|unlock)(?:e|ing)? ~3 (?:${ACCESS}|slot)`,
  `(?:for|to) ~2 ${VISIT}|${ACCESS} ~2 ke? liye|${ACCESS} (?:hai|chahiye|karna hai) toh?`,
);
export const PAYMENT_FOR_VISIT = buildPhrase(
  `${PAYMENT_TAG} ~7 ${FOR_VISIT}|${FOR_VISIT},? ~6 ${PAYMENT_TAG}`,
  `(?:${ACCESS} ~2 (?:only (?:for|to|if|on|with|when)|tabhi)|only (?:show|share|allow)) ~9 ${MONEY}`,
  `${MONEY} ~5 (?:serious(?:ness)?|genuine|commitment)|${ACCESS} ~3 (?:(?:on|upon|against) payment|requires ~2 ${MONEY})`,
);
export const PAYMENT_THEN_VISIT = buildPhrase(
  `${PAYMENT_TAG}${TEXT_GAP}(?:then|after that|and (?:i|we|ill|get)|ph?ir|fir|tab(?:hi)?|uske baa?d),? ~7 ${ACCESS}`,
  `${ACCESS} ~6 (?:after|once|as soon as) ~3 ${MONEY}`,
  `(?:(?:after|once|as soon as) ~3 ${MONEY}|${MONEY} ~1 (?:ke? baa?d|\\w{1,6}te hi|ho jaa?ye|\\w{1,5}oge))${SENTENCE_GAP}${ACCESS}`,
  `${PAYMENT_TAG}${TEXT_GAP}(?:${VISIT} ~3 (?:later|afterwards|after that|baa?d me(?:in)?)|baa?d me(?:in)? ~1 ${VISIT})`,
);
export const WITHOUT_PAYMENT = buildPhrase(
  `(?:without|unless|until|till|before|bina|jab tak) ~3 ${MONEY}|${MONEY} ~1 bina`,
);
const GATE_PASS = buildPhrase('(?:gate|entry|visit(?:ing|ors?)?) ?(?:pass|card|id)(?! access)');
export const VISIT_FEE = buildPhrase(
  '(?:visit(?:ing|ors?)?|viewing|showing|inspection|entry|dekhne k[aei]|dikhane k[aei]) (?:fees?|charges?|deposit|amount|token)',
  `${GATE_PASS}${TEXT_GAP}${MONEY}|${MONEY} ~7 ${GATE_PASS}`,
  `(?:fees?|charges?|amount|token|deposit) ~2 (?:for|per) ~2 (?:visit(?:ing)?|viewing|showing|seeing)|${MONEY} per visit`,
);
const PRESSURE = buildPhrase(
  'now|today|tonight|immediately|urgent(?:ly)?|asap|right away|otherwise|or else|first(?! (?:month|floor))',
  '(?:with)?in ~2 (?:hours?|min(?:ute)?s)|someone else|(?:hold|block|reserve|book|lock|secure|confirm) (?:it|the|this|your|kar\\w{0,4})|to (?:hold|block|reserve)',
  'abhi|aaj|turant|jaldi|fatafat|[wv]arna|nahi toh?|kisi aur|pe?a?he?le',
);
const COMPETITION = buildPhrase(
  '(?:people|parties|families|others|log) ~2 (?:waiting|interested|asking|line|queue)|(?:high|in) demand',
  'otherwise|or else|[wv]arna|(?:chala|nikal) jaa?yega|last (?:room|bed|chance)|will be gone',
);
export const URGENT_PAYMENT = buildPhrase(
  `${PAYMENT_TAG} ~7 ${PRESSURE}|${PRESSURE} ~6 ${PAYMENT_TAG}`,
  `${MONEY} (?:first(?! (?:month|floor))|to (?:hold|block|reserve|book|secure))|(?:first|pe?a?he?le) ${MONEY}`,
  `(?:reserve|book|block) ~3 (?:with|for) ~1 ${MONEY}`,
  `${PAYMENT_TAG}${TEXT_GAP}${COMPETITION}|${COMPETITION}${TEXT_GAP}${PAYMENT_TAG}`,
);
/** Ties a payment to a visit, an agreement or a running tenancy. */
export const ORDINARY_PAYMENT = buildPhrase(
  `(?:after(?! that)|once|when|during)(?! ~3 ${MONEY}) ~3 (?:${VISIT}|seen|visited)|(?:if|once|when) ~3 (?:liked?|happy|decide|suits|satisfied|finali[sz]e)`,
  `${VISIT} ~3 first|(?<!${MONEY} )first ${VISIT}|pe?a?he?le (?!${MONEY})(?:\\w+ ){0,2}${VISIT}`,
  `${VISIT} ~1 ke? baa?d|dekh ?(?:ke|kar)|pasand|visited|liked|have seen|(?:thanks for|nice) ${VISIT}`,
  'sign(?:ing|ed)?|(?:after|at|with) ~3 agreement|agreement ke|(?:before|at|on|when|after) ~4 (?:mov(?:e|ing) in|shift(?:ing)?|joining)|shift (?:hone|karte)',
  '(?:every|each|this|of the) months?|monthly|har mahine|pay (?:the )?rent|bills?|your share|split|electricity|bijli|maid|cook|plumber',
  'whenever|no (?:rush|hurry)|cheque|cash|handover|when you (?:get|collect|arrive)',
);

export const QR_CODE = buildPhrase(
  'q ?r|qrcode|bar ?code|scan(?:ner|ning)?(?! (?:of|your|copy))|(?:enter|put) ~2 pin|pin daa?l\\w{0,3}',
  '(?:collect|payment|money|upi|pay|gpay|phonepe|paytm) request',
  '(?:accept|approve|tap) ~2 request|request ~1 (?:accept|approve)|request (?:of|for) \\d{1,6}',
);
export const RECEIVE_MONEY = buildPhrase(
  `rec(?:ei|ie)ve|refund(?:ed)?|credit(?:ed)?|cashback|claim|(?:get|collect|accept) ~3 ${MONEY}`,
  `(?:your|aa?pke|tumhare) (?:bank|account|khate)|(?:upi|your|enter) pin|wapas|(?:aa|mil) ?jaa?y?e\\w{2,3}`,
);
export const SCAN_REQUEST = buildPhrase(
  'scan ~3 (?:q ?r|qrcode|code|bar ?code)|scan (?:it|this|and|kar\\w{0,3}|kr\\w{0,3}|kijiye)',
  `${MONEY} ~4 (?:this|below|attached) (?:qr|scanner)|(?:qr|scanner) ~1 (?:pe|par)|(?:my|this) qr${SENTENCE_GAP}${MONEY}`,
);
/** Where a code or a scan has an ordinary use. */
export const ON_PREMISES = buildPhrase(
  'my ?gate|gate(?! ?pass)|guard|watchman|reception|counter|desk|door|lock ?box|wi ?fi|delivery|uber|ola|menu|notice board',
);

export const SECRET_CODE = buildPhrase(
  'o ?t ?p|one time (?:password|passcode|code|pin)|cvv|m ?pin|(?:upi|atm|card|banking) (?:pin|password)',
  '(?:verification|confirmation|authori[sz]ation|security|login|sign in|sms|whatsapp) (?:wala )?code',
);
export const ANY_CODE = buildPhrase(
  '(?<!(?:pin|qr|postal|ifsc|bar) )code|digits?(?! (?:pin ?code|mobile|phone))|ank',
  'number ~3 (?:in|from|by) ~1 (?:sms|text)|(?:sms|message|msg) (?:me|mein|with) ~3 number|(?:the|that) sms',
  'the number ~3 (?:texted|received|sent|got)',
);
export const CODE_DELIVERY = buildPhrase(
  'got|get|rec(?:ei|ie)ved?|sent|sending|came|comes?|arrive[sd]|sms|text(?:ed)?|message|msg|phone|mobile',
  'verif(?:y|ication)|aa?ya|aa?yega|bheja|gaya|mila',
);
export const OWN_CODE = buildPhrase(
  '(?:i|ive) ~1 (?:got|received|entered|get) ~1 (?:otp|code)|(?:logged|signed) (?:in|up)|(?:ill|i will) (?:send|share|give) (?:you )?the (?:otp|code)',
);
export const SHARE_REQUEST = buildPhrase(
  `${SHARE}|need|whats?|let me know|screenshot`,
  'ba?ta(?:o|na|iye|yiye|do|de)?|bol(?:o|iye)?|bhej(?:o|iye|na|do)?|de ?d[oe]|dena|dijiye|chahiye|kya',
);

export const AWAY = buildPhrase(
  'abroad|overseas|offshore|oil rig|currently in|nri|foreign|videsh|bahar|away from|(?:am|im) away|travell?ing',
  '(?:out of|outside|not in) (?:the )?(?:town|station|city|country|india)|(?:another|different|dusre) (?:city|state|she?a?har)',
  '(?:army|navy|air ?force|military|defence)(?! (?:public|school|colony|hospital))',
  'cisf|crpf|bsf|fauji?|border|posted (?:in|at|to)|posting|deployed|on a ship',
  '(?:got|been|was|am) transferred|transfer ho|relocated|(?:moved|shifted) to|settled in|in (?:the )?hospital',
  'uk|usa|(?:the|in) us|america|canada|australia|germany|europe|london|dubai|uae|qatar|saudi|singapore',
);
export const KEYS_BY_POST = buildPhrase(
  `(?:courier(?:ed|ing)?|parcel|post|ship|mail|dispatch|deliver) ~3 ${KEYS}|(?:dhl|fedex|airbnb) ~4 ${KEYS}`,
  `${KEYS}${TEXT_GAP}(?:courier|mail|ship|post) (?:it|them)|${KEYS} ~3 be sent|send ~2 ${KEYS} (?:after|once)`,
  `${KEYS} ~7 (?:courier(?:ed)?|parcel|post(?:ed)?|shipped|mailed|dispatched|delivered|dhl|fedex|blue ?dart|dtdc)`,
);
export const REMOTE_DEAL = buildPhrase(
  `send ~3 ${KEYS}|${KEYS} ~4 (?:sent|reach|bh[ei]j\\w{0,6})`,
  '(?:book|done|deal|everything|finali[sz]e) ~3 (?:online|remotely)|online ~1 (?:deal|booking|hoga)',
);
export const VISIT_REFUSED = buildPhrase(
  `(?:${NOT}|unable)(?: (?:be|able|possible|available|need|to|allow|arrange|share|give|the|an?|any|site|flat|physical(?:ly)?|personally)){0,4} ${ACCESS}(?! ${MONEY})`,
  `${ACCESS}(?: (?:is|are|will|possible|allowed))? (?:not|isnt|${HINDI_NOT})`,
  `${HINDI_NOT} (?:dikha\\w{0,5}|(?:aa|mil) (?:sak|pa)\\w{2,5})|(?:aa|mil) ${HINDI_NOT}|(?:nobody|no one) ~3 show`,
);
export const VISIT_OFFERED = buildPhrase(
  `(?<!(?:nobody|no one) )(?:will|can|ill|happy to|please|lets) (?:${VISIT}|open)|(?:has|have) the ${KEYS}|${KEYS} (?:is|are) with`,
  '(?:be|am|im|get|come) back|back (?:on|in|by|next)|dikha (?:de|du)\\w{2,4}|dikhay?e\\w{2,3}|dekh (?:lo|lena|lijiye|sakte)|aa ja(?:o|na|iye)|ke paas',
  'video call|today|tomorrow|aaj|kal|(?:this|next) week(?:end)?|(?:mon|tues|wednes|thurs|fri|satur|sun)day',
);

const SENSITIVE_TERM = buildPhrase(`${MONEY}|${SHARE}|ask|scan|qr|otp|code|pin|courier`);
/** A clause that denies, warns or asks about a term, or arranges a call, requests no money or code. */
export const HARMLESS_CLAUSE = buildPhrase(
  `(?<!\\bif (?:you |u )?(?:do )?)${NOT}(?! (?:worry|problem|issue|tension|risk|broker|brokerage|delay|miss|a (?:scam|fraud))) ~4 ${SENSITIVE_TERM}`,
  `(?<!\\bagar (?:\\w{1,9} ){0,3})${SENSITIVE_TERM}(?! ~3 (?:tension|chinta|fikar|problem|dikkat)) ~4 (?:${HINDI_NOT}|(?:not|isnt) (?:needed|required|necessary))`,
  `(?:${HINDI_NOT}|na) (?:de|de[nt]a|dein|dung[ai]|kare|karein|bhej\\w{0,4}|bata\\w{0,4}|chahiye)|without (?:any|paying)|(?:visit|pass) is free`,
  '(?<!\\b(?:not|no) (?:a )?)(?:scam(?:s|mers?|med)?|frauds?(?:ters?)?)(?! nahi)|beware|avoid (?:pay|send|giv|shar)ing|(?:if|agar) (?:anyone|anybody|someone|koi) (?!else)\\w+',
  '(?:do|should|shall|can|must|will) (?:i|we)|is there|^(?:is|kya(?! aap))|do you (?:take|need|charge)|how much|kitn[aei]|discuss|(?:want|like) to know|asked me',
  '(?:call|message|text|ping|inform|let me know) ~4 (?:before|to)|pe?a?he?le ~1 (?:call|phone|bata)',
);

/** Matches any of `phrases` as whole words. In a phrase, " … " stands for up to three words. */
function compileTerm(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|').replace(/ … /g, '(?: \\w+){0,3} ')})\\b`);
}

const PAY = '(?:pay|g ?pay|phone ?pe|paytm|transfers?|remit\\w*|wire|imps|neft)';
const ADVANCE = '(?:tok[ea]n|adv(?:ance)?|deposit|(?:pre)?booking|upfront|bayana)';
const NUMBER = '(?:\\d{3,6}|\\d+ ?k|ha[zj]aa?r)';
const AMOUNT = `(?:${NUMBER}|amount|amt|money|fees?|charges?|pais[ae]|kiraya)`;
const MONEY = `(?:${PAY}|paid|paying|payment|${ADVANCE}|${AMOUNT})`;
const VISIT =
  '(?:visit\\w*|view\\w*|inspect\\w*|tours?|see|seeing|show\\w*|come|coming|meet\\w*|milne|d[ei]kh\\w*)';
const NOT = '(?:no|not|never|nobody|nothing|dont|wont|cant|cannot|didnt|wasnt|unable|no one can)';
const HINDI_NOT = '(?:nahin?|nhi|mat)';
const SENSITIVE = `(?:${MONEY}|otp|code|qr|scan|courier)`;

/** The vocabulary of the scam patterns, for lower-case text with no punctuation inside a clause. */
export const SCAM_TERMS = {
  money: compileTerm(MONEY),
  paymentDemand: compileTerm(
    `${PAY}|by paying|(?:${ADVANCE}|amount) now|(?:book|lock|reserve) … with|(?:please|pls|kindly|to|first|you) deposit`,
    `(?:sends?|give|needs?|make|do|put|clear|complete|submit) … (?:${MONEY}|security|month rent)`,
    '(?:refundable|file|processing) (?:fee|charge)|payment screenshot',
    `(?:${MONEY}|security) … (?:bhej\\w*|daa?l\\w*|bhar(?:o|na)|jama|ka?ra?o|ka?r d(?:o|ena|ijiye)|de do|compulsory)(?! diya)`,
  ),
  amountDemand: compileTerm(
    `(?:^|, |pls |please |kindly )(?:${PAY}|send) ${NUMBER}`,
    `${NUMBER} … (?:bhej(?:o|iye| do)|daa?l(?:o| do)|ka?ro|ka?r ?do)`,
  ),
  pressure: compileTerm(
    'now|today|tonight|immediately|urgent\\w*|asap|mins?|otherwise|first(?! floor| month)',
    'hold|block(?! kar diya)|reserve|book|confirm|release|refund(?:ed)?|serious|is yours',
    'abhi|aaj|nahi toh?|tab|turant|jaldi|warna|pe?a?he?le',
  ),
  afterPayment: compileTerm(
    `(?:afte?r|once|without(?! any)|unless|until|bina|jab tak) … ${MONEY}|on payment`,
    `${MONEY} … (?:then|after that|ke? baad|ke? bina|ph?ir|fir|tabhi)`,
  ),
  access: compileTerm(
    `${VISIT}|address|location|entry|flat number|open|owners? (?:ka )?(?:number|contact)`,
  ),
  beforeVisit: compileTerm(
    `(?<!call )(?:before|b4|prior to) … ${VISIT}`,
    `${VISIT} (?:se|ke?) pe?a?he?le|(?:rest|balance|half|baa?ki) … ${VISIT}`,
    `${VISIT} … (?:later|afterwards|baad me)|beforehand`,
  ),
  visitFee: compileTerm(
    '(?:visit\\w*|viewing|inspection|registration|entry|insurance) (?:fees?|charges?|deposit)',
    '(?:gate|entry|visit\\w*) ?(?:pass|card|id)|membership',
  ),
  visitRefused: compileTerm(
    `${NOT} (?:(?:able|possible|allowed|need) )?(?:to )?${VISIT}(?! ${MONEY})`,
    `${VISIT} (?:is |possible )?(?:not|${HINDI_NOT})`,
    `${HINDI_NOT} (?:dikha\\w*|aa)|(?:aa|mil) ${HINDI_NOT}`,
  ),
  qrCode: compileTerm(
    'q ?r(?:code)?|bar ?code|scan(?:ner|ning)?',
    '(?:accept|approve|collect|payment) … request|request … (?:accept|approve)',
  ),
  scanRequest: compileTerm('scan (?:this|it|the qr|ka?ro|kijiye)'),
  receiveMoney: compileTerm(
    'rec(?:ei|ie)v\\w+|refund\\w*|credit\\w*|cashback|claim|collect|account|expires?|to accept|get|pin|wapas',
  ),
  secretCode: compileTerm(
    'o,? ?t,? ?p|pass(?:word|code)|cvv|(?<!pin |qr |ifsc )code|digits?|ank|sms',
    '(?:bank|verification) … (?:message|msg)',
    '(?<!location |map |the |a )pin(?! code)|debit card',
  ),
  shareRequest: compileTerm(
    'tell|share|send|give|forward|read|reply|type|provide|ping|paste|revert|let me know|confirm|need|whats?',
    'ask\\w*|fast|expires?',
    'ba?ta\\w*|bol\\w*|bhej\\w*|likh\\w*|de do|dijiye|chahiye',
  ),
  away: compileTerm(
    'abroad|overseas|offshore|nri|out of … (?:town|station|country|india)|videsh|bahar',
    'posted|posting|transferred|deployed|stationed|military|border|army|navy|air force|duty|defence|cisf|crpf|bsf|fauji?',
    'uk|usa|america|kuwait|london|canada|australia|germany|dubai|saudi|qatar|singapore',
  ),
  remoteDeal: compileTerm('online|remotely'),
  keys: compileTerm('keys?|chaa?bh?i'),
  courier: compileTerm(
    'courier\\w*|parcel|post|mail|ship\\w*|deliver\\w*|dispatch\\w*|be sent|will reach',
    'dhl|fedex|blue ?dart|dtdc|cargo|daa?k|bhijwa',
  ),

  // The terms below mark ordinary talk.
  negation: compileTerm(
    `(?<!if you |if u )${NOT}(?! worry| broker\\w*) … ${SENSITIVE}`,
    `${SENSITIVE} … ${HINDI_NOT}(?! toh?\\b)`,
  ),
  nonRequest: compileTerm(
    '(?:do|should|shall|can) (?:i|we)|is there|how much|kitn[aei]|^kya|^why|told me|raha tha|i would like',
    `ask(?:s|ed|ing) (?:me|people|you|for)|(?:i|ill|i will|i can|i have) (?:${PAY}|paid)`,
    '(?:thanks|days?|inform|know) in advance',
  ),
  visitFirst: compileTerm(
    `after … (?:${VISIT}|satisfied)|${VISIT} … first|(?:you|u) liked?`,
    `pe?a?he?le (?:flat |room |aake )?${VISIT}|${VISIT} ke baad|pasand(?! na)`,
  ),
  visitOffered: compileTerm(
    '(?:will|can) show|dikha de\\w*|has the keys?|ke pa(?:as|ss)',
    'back|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day',
  ),
  tenancy: compileTerm(
    'agreement|sign\\w*|mov(?:e|ing) in|every month|monthly|(?:har|is) mahine',
    'bills?|maintenance|in cash|or cash|cheque|deduct|from rent',
  ),
  onPremises: compileTerm(
    'my ?gate|gate(?! pass)|guard|watchman|reception|letting me in|door|wifi|delivery',
  ),
};
export type ScamTerm = keyof typeof SCAM_TERMS;

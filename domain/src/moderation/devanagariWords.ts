/**
 * The romanised words that SCAM_TERMS knows, each with its Devanagari spellings. A spelling has no
 * nukta and no nasal sign, which people type inconsistently.
 */
const SPELLINGS: Record<string, string> = {
  // Money
  advance: 'एडवास अडवास ऐडवास एडवान्स अग्रिम पेशगी',
  amount: 'अमाउट एमाउट रकम राशि रुपये रुपए रूपये रूपए रुपया',
  bayana: 'बयाना बयाने',
  booking: 'बुकिग',
  charge: 'चार्ज चार्जेस',
  deposit: 'डिपॉजिट डिपोजिट डिपाजिट',
  fee: 'फीस शुल्क',
  hazar: 'हजार',
  kiraya: 'किराया किराए किराये',
  paise: 'पैसे पैसा पैसो',
  pay: 'फोनपे गूगलपे जीपे पेटीएम',
  payment: 'पेमेट भुगतान',
  refund: 'रिफड',
  refundable: 'रिफडेबल',
  security: 'सिक्योरिटी सिक्युरिटी सिक्यूरिटी',
  token: 'टोकन',
  transfer: 'ट्रासफर',
  // Requests
  bata: 'बता बताओ बताइए बताइये बताए बताये बताना',
  bharo: 'भरो भरना भर भरिए भरे',
  bhej: 'भेज भेजना भेजने भेजनी भेजते भेजोगे',
  bhejo: 'भेजो भेजिए भेजिये भेजे',
  bol: 'बोल बोलो बोलिए',
  chahiye: 'चाहिए चाहिये',
  daal: 'डाल डालना डालने डलवा',
  daalo: 'डालो डालिए डाले',
  de: 'दे',
  dega: 'देगा देगी देगे',
  dena: 'देना',
  dijiye: 'दीजिए दीजिये',
  diya: 'दिया दिए दिये दी',
  jama: 'जमा',
  kar: 'कर',
  karo: 'करो करे करिए करिये कीजिए कीजिये',
  likh: 'लिख लिखो लिखिए लिखकर',
  share: 'शेयर साझा फॉरवर्ड',
  // Time and order
  aaj: 'आज',
  abhi: 'अभी',
  baad: 'बाद',
  baki: 'बाकी',
  bina: 'बिना बगैर',
  book: 'बुक होल्ड ब्लॉक रिजर्व',
  confirm: 'कन्फर्म कफर्म',
  jab: 'जब',
  jaldi: 'जल्दी',
  pehle: 'पहले पेहले',
  phir: 'फिर',
  tab: 'तब',
  tabhi: 'तभी',
  tak: 'तक',
  turant: 'तुरत तुरन्त फौरन फटाफट',
  warna: 'वरना वर्ना',
  // Visits
  aa: 'आ',
  aake: 'आके आकर',
  address: 'एड्रेस',
  card: 'कार्ड',
  dekh: 'देख देखने देखना देखो देखिए देखे देखकर',
  dikha: 'दिखा दिखाऊगा दिखाऊगी दिखाएगे दिखायेगे दिखाएगा दिखाने दिखाया दिखाते दिखाता',
  entry: 'एट्री एन्ट्री',
  flat: 'फ्लैट फ्लेट घर मकान',
  gate: 'गेट',
  gatepass: 'गेटपास',
  location: 'लोकेशन',
  membership: 'मेबरशिप मेम्बरशिप',
  mil: 'मिल',
  milne: 'मिलने',
  pass: 'पास',
  registration: 'रजिस्ट्रेशन पजीकरण',
  room: 'रूम कमरा',
  visit: 'विजिट विजिटिग विजिटर',
  // Codes
  accept: 'एक्सेप्ट अप्रूव स्वीकार',
  account: 'अकाउट एकाउट खाते खाता',
  barcode: 'बारकोड',
  code: 'कोड',
  digit: 'अक अको डिजिट',
  otp: 'ओटीपी ओटिपी',
  password: 'पासवर्ड',
  pin: 'पिन',
  qr: 'क्यूआर',
  receive: 'रिसीव प्राप्त क्रेडिट',
  request: 'रिक्वेस्ट',
  scan: 'स्कैन स्केन स्कैनर स्केनर',
  sms: 'एसएमएस',
  wapas: 'वापस वापिस',
  // An absent owner
  army: 'आर्मी सेना फौज फौजी मिलिट्री नेवी एयरफोर्स सीआईएसएफ सीआरपीएफ बीएसएफ',
  bahar: 'बाहर',
  bhijwa: 'भिजवा',
  border: 'बॉर्डर बार्डर',
  chabi: 'चाबी चाभी चाबिया',
  courier: 'कूरियर कुरियर कोरियर पार्सल डाक',
  duty: 'ड्यूटी',
  online: 'ऑनलाइन',
  post: 'पोस्ट',
  posting: 'पोस्टिग पोस्टेड तैनात',
  videsh: 'विदेश दुबई लदन कनाडा अमेरिका ऑस्ट्रेलिया सऊदी कुवैत कतर जर्मनी सिगापुर',
  // Ordinary talk
  agreement: 'एग्रीमेट अग्रीमेट',
  bas: 'बस',
  bill: 'बिल',
  guard: 'गार्ड चौकीदार वॉचमैन',
  har: 'हर',
  is: 'इस',
  ke: 'के',
  kitna: 'कितना कितने कितनी',
  kya: 'क्या',
  lekin: 'लेकिन मगर',
  mahine: 'महीने महिने',
  maintenance: 'मेटेनेस मेन्टेनेन्स',
  mat: 'मत',
  me: 'मे',
  nahi: 'नही',
  pasand: 'पसद',
  se: 'से',
  toh: 'तो',
  wifi: 'वाईफाई',
};

const ROMANIZED_WORDS = new Map(
  Object.entries(SPELLINGS).flatMap(([romanizedWord, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, romanizedWord] as const),
  ),
);
/** Ends the word, so that a verb's stem does not match the start of another word. */
const VERB_ENDING =
  '(?:ो|ओ|े|ए|ये|(?:िए|िये|इए|इये)(?:गा)?|ना|ने|के)?(?:\u0901|\u0902)?(?![\u0900-\u0963])';
const CONTEXTUAL_WORDS: [pattern: RegExp, romanizedWord: string][] = [
  // Elsewhere it means "at".
  [new RegExp(`(?<=^| )पे(?= (?:कर|कीज)${VERB_ENDING})`, 'g'), 'pay'],
  // Elsewhere it means "two".
  [/(?<=(?:^| )(?:दे|कर|भेज|डाल) )दो(?![\u0900-\u0963])/g, 'do'],
  // Elsewhere it urges, and does not negate.
  [new RegExp(`(?<= )ना?(?= (?:कर|दे|भेज|बता)${VERB_ENDING})`, 'g'), 'mat'],
  // "Near". Elsewhere it can be an entry pass.
  [/पास(?= में| ही)/g, 'paas'],
];
const DEVANAGARI_WORD = /[\u0900-\u0963]+/g;
/** The chandrabindu, the anusvara and the nukta. */
const OPTIONAL_SIGNS = /\u0901|\u0902|\u093C/g;
/** Matches no term, and keeps the distance between the words around it. */
const UNKNOWN_WORD = '_';

export function romanizeWords(text: string): string {
  const resolvedText = CONTEXTUAL_WORDS.reduce(
    (result, [pattern, romanizedWord]) => result.replace(pattern, romanizedWord),
    text,
  );
  return resolvedText.replace(
    DEVANAGARI_WORD,
    (word) => ` ${ROMANIZED_WORDS.get(word.replace(OPTIONAL_SIGNS, '')) ?? UNKNOWN_WORD} `,
  );
}

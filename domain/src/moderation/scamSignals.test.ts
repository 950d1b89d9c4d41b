import fc from 'fast-check';

import { MAX_DESCRIPTION_LENGTH } from '../limits';
import { detectScamSignals, type ScamSignal } from './scamSignals';

// All messages in this file are model-labelled.
const SCAM_MESSAGES: Record<ScamSignal, string[]> = {
  advance_payment: [
    'Pay 2000 token amount before the visit',
    'pehle advance bhejo phir flat dikhaunga',
    'Sir visiting charge is Rs. 500, fully refundable.',
    'To see the flat you need a gate pass, it costs ₹2,500 and is refunded after the visit',
    'No visit without token',
    'bina token ke flat nahi dikhaunga',
    'Many people are waiting. Transfer 5k now to block the room.',
    'I will share the exact address once you pay the booking amount',
    "Don't worry sir just gpay 1000 and I will send the location",
    'token ke baad hi visit hoga',
    'Flat dekhne se pehle 3000 jama karna padega',
    'Kindly deposit one month rent to confirm, viewing can be done later',
    'Registration fee of 999 is mandatory to get owner contact',
    'aaj hi 5000 daal do warna kisi aur ko de dunga',
    "If you don't pay today the flat goes to another party",
    'We cannot show the property unless the security is paid',
    "Before I arrange a viewing I need a refundable deposit of 10,000 to know you're serious",
    'First payment then visit',
    'Society rule hai, entry card banega 2100 ka, baad me refund ho jayega',
    'Book your slot by paying 499 only',
    'पहले एडवांस भेजो फिर फ्लैट दिखाऊंगा',
    'फ़्लैट देखने से पहले ३००० जमा करना होगा',
    'बिना टोकन के कमरा नहीं दिखाऊँगा',
    'गेट पास के लिए 2100 रुपये लगेंगे',
    '5000 इस नं पर भेजो',
    'अभी 2000 पे करो',
    'आज टोकन ना भेजोगे तो फ्लैट चला जाएगा',
  ],
  qr_code: [
    'Scan this QR code to receive the deposit',
    'ye QR scan karo paise aapke account me aa jayenge',
    'I have sent a barcode on WhatsApp, scan it and enter your UPI PIN, advance will be credited',
    'Please approve the request on PhonePe to get your refund',
    'I am sending scanner, scan and 20000 will come to you',
    'Our army merchant account works only by QR. Scan it for Rs 5 first to test.',
    'scan the qr and pay the token',
    'ये QR स्कैन करो, पैसे आपके खाते में आ जाएंगे',
  ],
  code_request: [
    'Tell me the OTP you just got',
    'aapke phone pe ek code aaya hoga, wo bata do',
    'I sent a 6 digit code by mistake to your number. Can you forward it?',
    'For tenant verification please share the verification code',
    'otp batao jaldi',
    "Don't worry, it is safe, share OTP",
    'You will get an SMS, read out the number in the SMS',
    "What's the OTP?",
    'Send your card number and CVV for the refund',
    'आपके फोन पर जो ओटीपी आया है वो बताइए',
    'ओटीपी बताओ न',
    'ओटीपी बताओ ना देर हो रही है',
  ],
  absent_owner: [
    'I am posted abroad and will courier the keys',
    'Main army me hu, posting Jammu me hai, aa nahi sakta. Deposit bhej do.',
    "I'm in London for work so I can't show the apartment, once the deposit is in the keys will be sent",
    'chabi courier se bhej dunga',
    'I am CISF officer, got transferred. Pay security and flat is yours',
    'Currently out of the country, nobody is there to show it. My agent will deliver the keys after payment.',
    'मैं फौज में हूँ, चाबी कूरियर से भेज दूंगा',
  ],
};

const ORDINARY_MESSAGES = [
  'The deposit is two months',
  'No token needed, come and see it first',
  'Thanks in advance',
  'Never pay before you visit',
  'Rent is 12k, deposit 30k, please call before you visit',
  'You can pay the token after you see the flat',
  'pehle flat dekh lo phir token dena',
  'Koi advance nahi chahiye, aake dekh lo',
  'Rent has to be paid in advance by the 5th of every month',
  'Do I need to pay anything before the visit?',
  'I will pay the token today',
  'I have sent the advance, please check',
  'The deposit must be paid before you move in',
  'What is the pin code of the area?',
  'Send me the location pin',
  "Don't share your OTP with anyone",
  'OTP kisi ko mat batana',
  'Tell the guard the MyGate OTP when you reach',
  'Scan the QR at the gate for visitor entry',
  'Owner lives abroad, the caretaker will show you the flat',
  "I'm out of town so can't show it this week, Monday works?",
  'I am travelling, my brother has the keys',
  'There is no visiting charge',
  'If you like it, pay 5000 token to block the room',
  '2 months advance dena hoga',
  'Please let me know a day in advance before coming',
  'I would like to see the room before paying any advance',
  "I won't pay a token without seeing the place",
  'bina dekhe paise mat bhejna',
  'Someone asked me to scan a QR to receive money, total scam',
  'Electricity bill is 1200, send your share today',
  "I didn't get the OTP for login, will try again",
  'My father is in the army and we need a 2BHK, budget 20000',
  '2BHK in Block C, first floor. Rent 25000, deposit 1 lakh required. Available now. Call to schedule a visit.',
  'Maintenance 1500 alag se dena hoga, abhi room khali hai',
  'You can pay by UPI or cash. Come today to see the room.',
  'Keys will be handed over after the agreement is signed',
  'Is the deposit refundable? I can visit today.',
  'Rent is 15000 and you can come to see it anytime',
  'Can you reduce the deposit to 40000? I can transfer it today',
  'Spacious 2BHK on the first floor near the Army canteen. Rent 24,000, deposit 1,00,000. Maintenance 2,000 to be paid to the society. Visitors must register at the gate. Call to book a visit. No brokerage.',
  'Room in a 3BHK, available immediately. My flatmate is moving to Canada. Rent 11k, deposit 30k, one-time setup cost of 8k to be paid to the outgoing flatmate. Message me to see it.',
  'Girls PG with food, wifi and CCTV. One month advance required. Limited beds, visit today!',
  'Owner is an NRI settled in the USA; the property is managed by his brother. 11-month agreement. Deposit 3 months.',
  'Looking for a flatmate from 1st Feb. Rent 9000 + bills. Deposit must be paid before moving in. Come see it any evening.',
  'पहले फ्लैट देख लो फिर टोकन देना',
  'कोई एडवांस नहीं चाहिए, आकर देख लो',
  'ओटीपी किसी को मत बताना',
  'मैं बाहर हूँ, चाबी चौकीदार के पास है',
  'बिजली का बिल 1200 आया है, आज भेज दो',
  'ओटीपी किसी को न बताएं',
  'अभी घर पे हूँ',
  'कल गेट पे आकर देख लो',
  'दो कमरे का किराया 12000 है, आकर देख लो',
  'कल घर पे करीब 5 बजे आकर देख लो',
  'फ्लैट देखकर दो महीने का डिपॉजिट देना होगा',
  'ओटीपी किसी को ना बताएं',
  'ओटीपी शेयर न करिएगा',
  'आज बात कॉल पे करेंगे',
  'देखने से पहले पैसे न भेजिएगा',
  'किराया 12000 है, कॉलेज गेट पास में है',
  'यहाँ का पिन कोड बताओ',
];

describe.each(Object.entries(SCAM_MESSAGES))('%s', (signal, messages) => {
  test.each(messages)('is detected in %j', (message) => {
    expect(detectScamSignals(message)).toContain(signal);
  });

  test('is the only signal of its first message', () => {
    expect(detectScamSignals(messages[0])).toEqual([signal]);
  });
});

test.each(['', ...ORDINARY_MESSAGES])('finds no signal in %j', (message) => {
  expect(detectScamSignals(message)).toEqual([]);
});

test('limits a negation to its clause', () => {
  expect(detectScamSignals('No payment needed, only tell me the OTP')).toEqual(['code_request']);
});

test('returns each signal once', () => {
  const message = 'Visiting fee is 500. Send the token now. Then share the OTP.';

  expect(detectScamSignals(message)).toEqual(['advance_payment', 'code_request']);
});

test('finds a signal at the end of the longest description', () => {
  const description = '. Pay the token before the visit'.padStart(
    MAX_DESCRIPTION_LENGTH,
    'Airy room. ',
  );

  expect(detectScamSignals(description)).toEqual(['advance_payment']);
});

test('ignores case, spacing and invisible characters', () => {
  const property = fc.property(
    fc.constantFrom(...Object.values(SCAM_MESSAGES).flat(), ...ORDINARY_MESSAGES),
    fc.constantFrom('  ', '\u00A0', '\u200B '),
    (message, space) => {
      const variant = message.toUpperCase().replaceAll(' ', space).replaceAll("'", '’');

      expect(detectScamSignals(variant)).toEqual(detectScamSignals(message));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

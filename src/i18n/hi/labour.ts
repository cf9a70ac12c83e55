import type { labour as english } from '../en/labour';
import type { Translation } from '../translation';

export const labour: Translation<typeof english> = {
  title: 'मज़दूरी',
  segments: {
    attendance: 'हाज़िरी',
    advances: 'पेशगी',
    payroll: 'पगार',
  },
  date: 'तारीख़',
  worker: 'मज़दूर',
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  draftNotStored: 'फ़ोन आपकी लगाई हाज़िरी रख नहीं पाया। फ़ोन में जगह खाली करें और ऐप बंद करने से पहले हाज़िरी सेव करें।',
  unsavedAttendance: '{{date, shortDate}} की हाज़िरी सेव नहीं हुई है।',
  review: 'देखें',
  openRun: 'पगार देखें',
  lockedByFinalisedRun: 'बदलाव बंद है: {{period}} की पगार पक्की हो चुकी है। बदलने के लिए उसे फिर से खोलें।',
  lockedByPaidRun: 'बदलाव बंद है: {{period}} का भुगतान हो चुका है। भूल हो तो अतिरिक्त मज़दूरी या ज़्यादा भुगतान दर्ज करें।',
};

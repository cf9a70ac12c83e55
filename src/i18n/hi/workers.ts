import type { workers as english } from '../en/workers';
import type { Translation } from '../translation';

export const workers: Translation<typeof english> = {
  pageLink: 'हाज़िरी, दिहाड़ी और खाता',
  toGet: 'मिलने वाली मज़दूरी',
  owes: 'पेशगी बाक़ी',
  getsAfterAdvances: 'पेशगी काटकर मिलेंगे',
  owesAfterWages: 'मज़दूरी काटकर बाक़ी',
  unpaidNet: '{{amount, shortMoney}} की पगार पक्की, भुगतान बाक़ी',
  openEarnings: '{{amount, shortMoney}} बने, पगार पक्की होना बाक़ी',
  advances: 'पेशगी',
  statusLetters: {
    present: 'हा',
    half: '½',
    absent: 'ग़ै',
    leave: 'छु',
  },
  unmarked: 'हाज़िरी नहीं लगी',
  earnedInMonth: '{{month, monthName}} की कमाई',
  statement: '{{month, monthName}} का खाता',
  emptyStatement: 'इस महीने कोई पगार, पेशगी या भुगतान नहीं।',
  entries: {
    payroll: 'पगार, {{period}}',
    payment: 'मज़दूरी दी',
    cash: 'पेशगी ली',
    opening: 'पुराना बकाया',
    overpayment: 'ज़्यादा भुगतान',
    repayment: 'पेशगी लौटाई',
    writeOff: 'पेशगी माफ़',
  },
  netCalculation: '{{gross, shortMoney}} कमाई − {{advances, shortMoney}} पेशगी',
  unpaid: 'भुगतान बाक़ी',
};

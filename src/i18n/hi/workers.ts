import type { workers as english } from '../en/workers';
import type { Translation } from '../translation';

export const workers: Translation<typeof english> = {
  pageLink: 'हाज़िरी, दिहाड़ी और हिसाब',
  toGet: 'मिलने वाली मज़दूरी',
  owes: 'पेशगी बाकी',
  getsAfterAdvances: 'पेशगी काटकर मिलेंगे',
  owesAfterWages: 'मज़दूरी काटकर बाकी',
  unpaidNet: '{{amount, shortMoney}} की पगार पक्की, भुगतान बाकी',
  openEarnings: '{{amount, shortMoney}} बने, पगार पक्की होना बाकी',
  advances: 'पेशगी',
  statusLetters: {
    present: 'हा',
    half: '½',
    absent: 'ग़ै',
    leave: 'छु',
  },
  unmarked: 'हाज़िरी नहीं लगी',
  earnedInMonth: '{{month, monthName}} की कमाई',
  statement: '{{month, monthName}} का हिसाब',
  emptyStatement: 'इस महीने कोई पगार, पेशगी या भुगतान नहीं।',
  entries: {
    payroll: 'पगार, {{period}}',
    payment: 'मज़दूरी दी',
    cash: 'पेशगी ली',
    opening: 'पुरानी पेशगी',
    overpayment: 'ज़्यादा भुगतान',
    repayment: 'पेशगी लौटाई',
    writeOff: 'पेशगी माफ़',
  },
  netCalculation: '{{gross, shortMoney}} − {{advances, shortMoney}} पेशगी',
  unpaid: 'भुगतान बाकी',
};

import type { cases as source } from '../en/cases';
import type { Translation } from '../Translation';

export const cases: Translation<typeof source> = {
  type: { complaint: 'शिकायत', request: 'अनुरोध', enquiry: 'पूछताछ' },
  status: {
    new: 'नया',
    in_progress: 'काम जारी',
    on_hold: 'होल्ड पर',
    resolved: 'हल हुआ',
    closed: 'बंद',
  },
  priority: { low: 'कम', medium: 'मध्यम', high: 'ज़रूरी' },
  followUp: { due_today: 'आज करना है', overdue: 'तारीख़ निकल गई' },
  assignedToYou_one: 'आपको एक केस सौंपा गया है',
  assignedToYou_other: 'आपको {{count}} केस सौंपे गए हैं',
  callOutcome: {
    reached: 'बात हो गई',
    no_answer: 'जवाब नहीं मिला',
    call_back_later: 'बाद में कॉल करना है',
  },
  callOutcomeQuestion: 'कॉल का क्या नतीजा रहा?',
  callRecorded: 'कॉल {{caseNumber}} में दर्ज हो गई',
};

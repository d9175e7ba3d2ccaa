import type { caseDetail as source } from '../en/caseDetail';
import type { Translation } from '../Translation';

export const caseDetail: Translation<typeof source> = {
  title: 'केस',
  edit: 'बदलें',
  notFound: 'केस नहीं मिला',
  offline: 'अभी बदलाव नहीं हो सकते। नोट नेटवर्क आने पर भेजे जाएँगे।',
  detailsOffline: 'इस केस की बाक़ी जानकारी नेटवर्क आने पर लोड होगी।',
  detailsFailed: 'केस की बाक़ी जानकारी लोड नहीं हो सकी',
  showMore: 'पूरा देखें',
  showLess: 'कम देखें',
  priority: 'प्राथमिकता: {{priority}}',
  fields: { category: 'श्रेणी', assignee: 'ज़िम्मेदार', created: 'दर्ज हुआ' },
  closed: {
    title: 'यह केस बंद है',
    message: 'यह {{date}} को बंद हुआ। अब इसमें बदलाव नहीं हो सकता।',
    unsentDraft: 'नीचे लिखा अपना नोट आप अब भी भेज सकते हैं।',
  },
  notPermitted: {
    title: 'इस केस को सिर्फ़ {{names}} या मैनेजर बदल सकते हैं',
    message: 'आप ग्राहक को कॉल कर सकते हैं और नोट जोड़ सकते हैं।',
  },
  statusActions: {
    start: 'काम शुरू करें',
    resume: 'काम जारी रखें',
    reopen: 'फिर खोलें',
    hold: 'होल्ड',
    resolve: 'हल करें',
    close: 'केस बंद करें',
  },
  statusFailed: 'स्थिति नहीं बदल सकी',
  resolution: {
    title: 'यह केस हल करें',
    subtitle: 'बंद होने तक यह सूची में रहेगा।',
    label: 'यह कैसे हल हुआ?',
    placeholder: 'आपने ग्राहक के लिए क्या किया?',
    required: 'लिखें कि केस कैसे हल हुआ',
    unavailable: 'यह केस बदल गया है, अब आप इसे हल नहीं कर सकते',
    saveAsNote: 'नोट में सेव करें',
  },
  closing: {
    title: 'यह केस बंद करें?',
    message: 'यह खुले केस की सूचियों से हट जाएगा। इसे फिर खोला या बदला नहीं जा सकेगा।',
  },
  followUp: {
    label: 'फ़ॉलो-अप',
    notSet: 'तय नहीं',
    title: 'फ़ॉलो-अप कब करें',
    subtitle: 'उस दिन से केस पर फ़ॉलो-अप बाक़ी दिखेगा।',
    inThreeDays: '3 दिन बाद',
    pickDate: 'तारीख़ चुनें',
    remove: 'फ़ॉलो-अप हटाएँ',
    saving: 'सेव हो रहा है…',
    failed: 'फ़ॉलो-अप सेव नहीं हो सका',
  },
};

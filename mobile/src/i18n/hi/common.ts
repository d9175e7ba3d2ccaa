import type { common as source } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof source> = {
  back: 'वापस',
  cancel: 'रद्द करें',
  close: 'बंद करें',
  loading: 'लोड हो रहा है',
  optional: '(वैकल्पिक)',
  retry: 'फिर कोशिश करें',
  you: 'आप',
  call: 'कॉल करें',
  callPerson: '{{name}} को कॉल करें',
  callNotStarted: 'कॉल शुरू नहीं हुई',
  role: { agent: 'एजेंट', manager: 'मैनेजर' },
  offline: {
    title: 'ऑफ़लाइन',
    editingPaused: 'अभी बदलाव नहीं हो सकते।',
    updatedAt: 'अपडेट: {{time}}।',
    morePages: 'बाक़ी नेटवर्क आने पर लोड होगा।',
    noCacheTitle: 'आप ऑफ़लाइन हैं',
    noCacheMessage: 'यह अभी आपके फ़ोन में सेव नहीं है। नेटवर्क आने पर लोड हो जाएगा।',
  },
  loadFailed: 'लोड नहीं हो सका',
  loadMoreFailed: 'आगे का हिस्सा लोड नहीं हुआ',
  refreshFailed: 'रीफ़्रेश नहीं हो सका',
  saveFailed: 'सेव नहीं हो सका',
  storageFailed: 'इस फ़ोन में सेव नहीं हो सका। कुछ जगह ख़ाली करके फिर कोशिश करें।',
  open: 'खोलें',
  goBack: 'वापस जाएँ',
  notFound: 'नहीं मिला',
  tabs: { StoreCases: 'स्टोर के केस', MyCases: 'मेरे केस', Search: 'खोजें', Settings: 'सेटिंग' },
  tabWithDueCount: '{{label}}, {{dueCount}} फ़ॉलो-अप बाक़ी',
};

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
  callFailed: 'डायलर नहीं खुल सका',
  role: { agent: 'एजेंट', manager: 'मैनेजर' },
  offline: {
    title: 'ऑफ़लाइन',
    editingPaused: 'अभी बदलाव नहीं हो सकते।',
    updatedAt: 'अपडेट: {{time}}। अभी बदलाव नहीं हो सकते।',
    noCacheTitle: 'आप ऑफ़लाइन हैं',
    noCacheMessage: 'यह अभी आपके फ़ोन में सेव नहीं है। नेटवर्क आने पर लोड हो जाएगा।',
  },
  loadFailed: 'लोड नहीं हो सका',
  loadMoreFailed: 'आगे का हिस्सा लोड नहीं हुआ',
  refreshFailed: 'रीफ़्रेश नहीं हो सका',
  saveFailed: 'सेव नहीं हो सका',
};

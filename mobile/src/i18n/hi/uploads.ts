import type { uploads as source } from '../en/uploads';
import type { Translation } from '../Translation';

export const uploads: Translation<typeof source> = {
  title: 'भेजना बाक़ी',
  offline: 'नेटवर्क आने पर नोट भेज दिए जाएँगे।',
  emptyTitle: 'सब भेजा जा चुका है',
  emptyMessage: 'बिना नेटवर्क के जोड़े गए नोट और फ़ाइलें भेजे जाने तक यहाँ दिखेंगी।',
  openCase: 'केस {{caseNumber}} खोलें',
  noteState: {
    pending: 'बाक़ी है',
    sending: 'भेज रहे हैं',
    refused: 'नहीं गया',
    sent: 'नोट भेज दिया',
  },
  fileState: {
    pending: 'बाक़ी है',
    uploading: 'अपलोड जारी',
    uploaded: 'अपलोड हुई',
    retry: 'फिर भेजें',
    failed: 'नहीं गई',
    downloading: 'खुल रही है',
  },
  noteRefused: 'यह नोट नहीं भेजा जा सका',
  fileRefused: '{{fileName}} नहीं भेजी जा सकी',
  fileMissing: 'यह फ़ाइल अब इस फ़ोन में नहीं है।',
  retryScheduled: 'अभी भेजा नहीं जा सका',
  removalPending: 'हटाई गई फ़ाइलें नेटवर्क आने पर केस से भी हट जाएँगी।',
  openFailed: '{{fileName}} नहीं खुल सकी। {{reason}}',
  share: 'शेयर करें',
  shareTitle: 'क्या शेयर करना है?',
  shareText: 'नोट का टेक्स्ट',
  shareFailed: 'शेयर नहीं हो सका। फिर कोशिश करें।',
  discard: {
    action: 'हटाएँ',
    keep: 'रहने दें',
    failed: 'फ़ाइल नहीं हट सकी',
    noteTitle: 'यह नोट हटाएँ?',
    noteMessage: 'यह भेजा नहीं जाएगा और अपनी फ़ाइलों के साथ इस फ़ोन से मिट जाएगा।',
    filesTitle_one: 'यह फ़ाइल हटाएँ?',
    filesTitle_other: '{{count}} फ़ाइलें हटाएँ?',
    filesMessage: '{{fileNames}} को इस फ़ोन से मिटा दिया जाएगा। बाक़ी नोट बना रहेगा।',
  },
  unavailable: {
    title: 'यह फ़ाइल अपलोड नहीं हुई है',
    pending: '{{name}} के फ़ोन से आते ही यह यहाँ खुल सकेगी।',
    failed: 'यह {{name}} के फ़ोन से नहीं आई। उनसे इसे दोबारा जोड़ने को कहें।',
    ownFile:
      'यह इस फ़ोन में नहीं है। अपलोड पूरा करने के लिए उस फ़ोन पर साइन इन करें जिसमें यह है, या इसे हटाकर दोबारा जोड़ें।',
  },
};

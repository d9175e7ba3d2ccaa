import type { caseList as source } from '../en/caseList';
import type { Translation } from '../Translation';

export const caseList: Translation<typeof source> = {
  newCase: 'नया केस',
  newCaseShort: 'केस',
  openCases: 'खुले केस',
  assignedToYou: 'आपको सौंपे गए',
  openCount_one: '{{count}} खुला केस',
  openCount_other: '{{count}} खुले केस',
  matchCount: '{{total}} खुले केस में से {{matchCount}}',
  partialMatchCount: '{{total}} खुले केस में से {{matchCount}}+',
  empty: {
    store: {
      title: 'इस स्टोर में कोई केस खुला नहीं है।',
      message: 'नई शिकायतें, अनुरोध और पूछताछ यहाँ दिखेंगी।',
    },
    mine: {
      title: 'आपके पास कोई खुला केस नहीं है।',
      message: 'आपके दर्ज किए या आपको सौंपे गए केस यहाँ दिखेंगे।',
    },
  },
  noMatch: {
    title: 'ऐसा कोई केस नहीं मिला',
    filterMessage: 'इन फ़िल्टर में कोई खुला केस नहीं आता।',
    searchMessage: 'शीर्षक का हिस्सा, ग्राहक का नाम, मोबाइल नंबर या केस नंबर लिखकर देखें।',
  },
  savedCasesOnly: 'सिर्फ़ इस फ़ोन में सेव केस देखे गए हैं। बाक़ी नेटवर्क आने पर दिखेंगे।',
  search: {
    open: 'इस सूची में खोजें',
    label: 'केस खोजें',
    placeholder: 'शीर्षक, नाम या नंबर',
    close: 'खोज बंद करें',
    clear: 'खोज मिटाएँ',
    inProgress: 'पुराने केस देखे जा रहे हैं…',
    tooLong: 'ज़्यादा से ज़्यादा {{maxLength}} अक्षर लिखें',
  },
  filter: {
    open: 'फ़िल्टर',
    openWithCount: 'फ़िल्टर, {{activeCount}} चालू',
    title: 'केस फ़िल्टर करें',
    reset: 'रीसेट',
    apply: 'केस दिखाएँ',
    clear: 'फ़िल्टर हटाएँ',
    remove: 'फ़िल्टर हटाएँ: {{label}}',
    type: 'प्रकार',
    status: 'स्थिति',
    followUp: 'फ़ॉलो-अप',
    due: 'फ़ॉलो-अप बाक़ी',
    dueDescription: 'आज करना है या तारीख़ निकल गई',
    created: 'दर्ज होने की तारीख़',
    presets: { today: 'आज', last7Days: 'पिछले 7 दिन', last30Days: 'पिछले 30 दिन' },
    endpoint: { from: 'कब से', to: 'कब तक' },
    anyDate: 'कोई भी दिन',
    pickEndpoint: { from: 'पहला दिन चुनें', to: 'आख़िरी दिन चुनें' },
    done: 'हो गया',
    rangeTooLong: 'ज़्यादा से ज़्यादा {{maxDayCount}} दिन चुनें',
  },
};

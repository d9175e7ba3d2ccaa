import type { search as source } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {
  subtitle: 'ग्राहक या केस ढूँढें',
  target: 'क्या खोजना है',
  clear: 'मिटाएँ',
  offline: 'सिर्फ़ इस फ़ोन में सेव जानकारी में खोज होगी।',
  notCachedTitle: 'इस फ़ोन में सेव नहीं है',
  customer: {
    label: 'ग्राहक',
    promptTitle: 'किसकी मदद करनी है?',
    promptMessage: 'ग्राहक की जानकारी और केस देखने के लिए उनका मोबाइल नंबर लिखें।',
    viewProfile: 'प्रोफ़ाइल देखें',
    noMatchTitle: 'इस नंबर से कोई ग्राहक नहीं मिला',
    noMatchMessage: 'नंबर जाँच लें, या उन्हें अभी जोड़ें। बस नाम चाहिए।',
    create: 'इस नंबर से ग्राहक जोड़ें',
    notCachedMessage: 'नेटवर्क आने पर हम इस ग्राहक को खोजेंगे।',
  },
  case: {
    label: 'केस',
    number: 'केस नंबर',
    placeholder: 'जैसे C-000123',
    invalidNumber: 'केस नंबर लिखें, जैसे C-000123',
    find: 'केस खोजें',
    promptTitle: 'केस नंबर पता है?',
    promptMessage: 'C-000123 के लिए 123 लिखना काफ़ी है। बंद केस भी मिलेंगे।',
    noMatchTitle: 'इस नंबर का कोई केस नहीं मिला',
    noMatchMessage: 'नंबर जाँच लें। आप सिर्फ़ अपने स्टोर के केस खोल सकते हैं।',
    notCachedMessage: 'नेटवर्क आने पर यह केस फिर खोजें।',
  },
  failed: 'खोज नहीं हो सकी',
};

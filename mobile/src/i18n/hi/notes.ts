import type { notes as source } from '../en/notes';
import type { Translation } from '../Translation';

export const notes: Translation<typeof source> = {
  title: 'नोट',
  empty: 'अभी कोई नोट नहीं है। जो पता चले उसे लिखें, ज़रूरत हो तो फ़ोटो या फ़ाइल भी जोड़ें।',
  caseCreated: 'केस बनाया गया',
  statusChanged: 'स्थिति: {{from}} → {{to}}',
  assignedTo: '{{name}} को सौंपा गया',
  assignedToYou: 'आपको सौंपा गया',
  call: 'ग्राहक को कॉल किया · {{outcome}}',
  attachmentRemoved: 'फ़ाइल हटा दी गई',
  input: 'नोट लिखें',
  camera: 'कैमरा',
  chooseFile: 'फ़ाइल चुनें',
  send: 'नोट भेजें',
  removeFile: '{{fileName}} हटाएँ',
  tooLong_one: 'नोट में 2,000 अक्षर तक हो सकते हैं। {{count}} अक्षर हटाएँ।',
  tooLong_other: 'नोट में 2,000 अक्षर तक हो सकते हैं। {{count}} अक्षर हटाएँ।',
  tooManyFiles: 'एक नोट में 5 फ़ाइलें तक जुड़ सकती हैं।',
  attachFailed: 'फ़ाइल नहीं जुड़ सकी। फिर कोशिश करें।',
  fileRefusal: {
    empty: '{{fileName}} ख़ाली है, इसलिए नहीं जोड़ी गई।',
    too_large: '{{fileName}} 10 MB से बड़ी है, इसलिए नहीं जोड़ी गई।',
    too_many: '{{fileName}} नहीं जोड़ी गई। एक नोट में 5 फ़ाइलें तक जुड़ सकती हैं।',
    not_stored: '{{fileName}} इस फ़ोन में सेव नहीं हो सकी। कुछ जगह ख़ाली करके फिर कोशिश करें।',
  },
  filesRefusal: {
    empty: '{{fileCount}} फ़ाइलें ख़ाली हैं, इसलिए नहीं जोड़ी गईं।',
    too_large: '{{fileCount}} फ़ाइलें 10 MB से बड़ी हैं, इसलिए नहीं जोड़ी गईं।',
    too_many: '{{fileCount}} फ़ाइलें नहीं जोड़ी गईं। एक नोट में 5 फ़ाइलें तक जुड़ सकती हैं।',
    not_stored: '{{fileCount}} फ़ाइलें इस फ़ोन में सेव नहीं हो सकीं। कुछ जगह ख़ाली करके फिर कोशिश करें।',
  },
};

import type { drafts as source } from '../en/drafts';
import type { Translation } from '../Translation';

export const drafts: Translation<typeof source> = {
  restored: 'आपका पिछला ड्राफ़्ट',
  discard: 'छोड़ दें',
  kept: 'ड्राफ़्ट इस फ़ोन में सेव है',
  changesSaved: 'बदलाव सेव हो गए',
  alreadySaved: 'यह पहले सेव हो चुका है। नए बदलाव जोड़ने के लिए फिर सेव करें।',
  reload: 'रीलोड करें',
  reloading: 'रीलोड हो रहा है…',
  reloadHint: 'आपके बदलाव बने रहेंगे।',
  reloaded: 'आपके बदलावों के साथ रीलोड हो गया। जाँचकर सेव करें।',
  reloadFailed: 'रीलोड नहीं हो सका',
  offline: 'नेटवर्क आने पर सेव करें। आपका ड्राफ़्ट सुरक्षित है।',
  fieldTooLong: 'ज़्यादा से ज़्यादा {{maxCount}} अक्षर लिखें। अभी {{actualCount}} हैं।',
  fieldInvalid: 'इसे जाँचकर फिर कोशिश करें',
};

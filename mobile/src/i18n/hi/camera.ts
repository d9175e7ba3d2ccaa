import type { camera as source } from '../en/camera';
import type { Translation } from '../Translation';

export const camera: Translation<typeof source> = {
  turnTorchOn: 'टॉर्च चालू करें',
  turnTorchOff: 'टॉर्च बंद करें',
  openSettings: 'सेटिंग खोलें',
  settingsNotOpened: 'फ़ोन की सेटिंग खोलकर Tillside को कैमरे की अनुमति दें।',
  unavailableTitle: {
    requesting: 'कैमरे की अनुमति दें',
    denied: 'कैमरे की अनुमति बंद है',
    failed: 'कैमरा चालू नहीं हुआ',
  },
  scanner: {
    title: 'प्रोडक्ट स्कैन करें',
    hint: 'बारकोड को फ़्रेम के अंदर रखें',
    scanned: 'बारकोड स्कैन हो गया',
    enterManually: 'कोड टाइप करें',
    requesting: 'Tillside कैमरे से प्रोडक्ट के बारकोड पढ़ता है।',
    denied: 'बारकोड स्कैन करने के लिए फ़ोन की सेटिंग में कैमरे की अनुमति दें, या कोड टाइप करें।',
    failed: 'कैमरा किसी और ऐप में खुला हो तो उसे बंद करके फिर कोशिश करें, या कोड टाइप करें।',
  },
  photo: {
    title: 'फ़ोटो जोड़ें',
    take: 'फ़ोटो लें',
    preview: 'आपकी ली हुई फ़ोटो',
    retake: 'दोबारा लें',
    accept: 'यही फ़ोटो रखें',
    captureFailed: 'फ़ोटो नहीं ली जा सकी। फिर कोशिश करें।',
    attachFailed: 'फ़ोटो नहीं जुड़ सकी',
    requesting: 'Tillside कैमरे से केस के नोट के लिए फ़ोटो लेता है।',
    denied: 'फ़ोटो लेने के लिए फ़ोन की सेटिंग में कैमरे की अनुमति दें, या वापस जाकर फ़ाइल चुनें।',
    failed: 'कैमरा किसी और ऐप में खुला हो तो उसे बंद करके फिर कोशिश करें, या वापस जाकर फ़ाइल चुनें।',
  },
  viewer: {
    share: 'शेयर करें',
    shareFailed: 'यह फ़ोटो शेयर नहीं हो सकी',
    alreadySent: 'यह अभी भेजी जा चुकी है। शेयर करने के लिए इसे नोट से दोबारा खोलें।',
    shareOffline: 'नेटवर्क आने पर शेयर करें',
    loadFailed: 'यह फ़ोटो नहीं खुल सकी',
    loadFailedMessage: 'फिर कोशिश करें, या इसे शेयर करके किसी और ऐप में खोलें।',
  },
};

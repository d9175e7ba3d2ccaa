import type { errors as source } from '../en/errors';
import type { Translation } from '../Translation';

export const errors: Translation<typeof source> = {
  network: 'कनेक्शन नहीं है',
  timeout: 'सर्वर ने जवाब देने में बहुत देर की।',
  cancelled: 'यह रद्द कर दिया गया।',
  unexpected: 'कुछ गड़बड़ हो गई। फिर कोशिश करें।',
  malformed_request: 'सर्वर इसे पढ़ नहीं सका। फिर कोशिश करें।',
  invalid_credentials: 'ईमेल या पासवर्ड ग़लत है',
  invalid_token: 'आप साइन आउट हो गए हैं। फिर से साइन इन करें।',
  no_store: 'खाता किसी स्टोर से जुड़ा नहीं है',
  forbidden: 'आपको इसकी अनुमति नहीं है।',
  not_found: 'यह आपके स्टोर में उपलब्ध नहीं है।',
  method_not_allowed: 'ऐप का यह वर्शन ऐसा नहीं कर सकता। इसे अपडेट करें।',
  stale_update: 'इस केस को किसी और ने बदल दिया है — रीलोड करें।',
  duplicate_mobile: 'ग्राहक पहले से मौजूद है',
  case_closed: 'यह केस बंद है और बदला नहीं जा सकता।',
  idempotency_key_reused: 'इसकी पिछली जानकारी पहले ही सेव हो चुकी है।',
  payload_too_large: 'यह भेजने के लिए बहुत बड़ा है।',
  validation_failed: 'कुछ जानकारी सही नहीं है। उसे जाँच लें।',
  invalid_transition: 'केस अभी उस स्थिति में नहीं जा सकता।',
  note_required: 'केस हल करने से पहले नोट जोड़ें।',
  invalid_barcode: 'बारकोड सही नहीं है',
  rate_limited: 'बहुत बार कोशिश हो चुकी है। कुछ मिनट बाद फिर कोशिश करें।',
  internal_error: 'सर्वर में दिक़्क़त आई। फिर कोशिश करें।',
  unavailable: 'सर्वर अभी उपलब्ध नहीं है। थोड़ी देर में कोशिश करें।',
};

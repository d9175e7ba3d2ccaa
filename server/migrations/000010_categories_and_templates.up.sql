CREATE TABLE case_categories (
    type       text NOT NULL CHECK (type IN ('complaint', 'request', 'enquiry')),
    name       text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    hindi_name text CHECK (char_length(hindi_name) BETWEEN 1 AND 60),
    sort_order integer NOT NULL DEFAULT 100,
    PRIMARY KEY (type, name)
);

INSERT INTO case_categories (type, sort_order, name, hindi_name) VALUES
    ('complaint', 0, 'General', 'सामान्य'),
    ('complaint', 10, 'Product quality', 'उत्पाद की गुणवत्ता'),
    ('complaint', 20, 'Billing', 'बिलिंग'),
    ('complaint', 30, 'Delivery', 'डिलीवरी'),
    ('complaint', 40, 'Staff service', 'स्टाफ़ की सेवा'),
    ('request', 0, 'General', 'सामान्य'),
    ('request', 10, 'Return or exchange', 'वापसी या बदली'),
    ('request', 20, 'Repair', 'मरम्मत'),
    ('request', 30, 'Special order', 'विशेष ऑर्डर'),
    ('request', 40, 'Invoice copy', 'बिल की कॉपी'),
    ('enquiry', 0, 'General', 'सामान्य'),
    ('enquiry', 10, 'Stock availability', 'स्टॉक की उपलब्धता'),
    ('enquiry', 20, 'Prices and offers', 'कीमतें और ऑफ़र'),
    ('enquiry', 30, 'Warranty', 'वारंटी'),
    ('enquiry', 40, 'Loyalty points', 'लॉयल्टी पॉइंट');

CREATE TABLE note_templates (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    usage      text NOT NULL DEFAULT 'note' CHECK (usage IN ('note', 'resolution')),
    language   text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'hi')),
    title      text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
    body       text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
    sort_order integer NOT NULL DEFAULT 100,
    UNIQUE (usage, language, title)
);

INSERT INTO note_templates (usage, language, sort_order, title, body) VALUES
    ('resolution', 'en', 10, 'Replacement given', 'Replacement given to the customer.'),
    ('resolution', 'en', 20, 'Refund issued', 'Refund issued to the customer.'),
    ('resolution', 'en', 30, 'Explained to customer', 'Explained to the customer. No further action is needed.'),
    ('resolution', 'hi', 10, 'सामान बदल दिया', 'ग्राहक को सामान बदलकर दे दिया गया।'),
    ('resolution', 'hi', 20, 'रिफ़ंड कर दिया', 'ग्राहक को रिफ़ंड कर दिया गया।'),
    ('resolution', 'hi', 30, 'ग्राहक को समझा दिया', 'ग्राहक को समझा दिया गया। आगे किसी कार्रवाई की ज़रूरत नहीं है।'),
    ('note', 'en', 10, 'Asked for the bill', 'Asked the customer to bring the bill.'),
    ('note', 'en', 20, 'Sent for repair', 'Sent the item to the service centre for repair.'),
    ('note', 'en', 30, 'Waiting for stock', 'Waiting for stock. We will call the customer when it arrives.'),
    ('note', 'en', 40, 'Ready for pickup', 'The item is ready for pickup at the store.'),
    ('note', 'hi', 10, 'बिल माँगा', 'ग्राहक से बिल लाने को कहा।'),
    ('note', 'hi', 20, 'मरम्मत के लिए भेजा', 'सामान मरम्मत के लिए सर्विस सेंटर भेज दिया गया।'),
    ('note', 'hi', 30, 'स्टॉक का इंतज़ार', 'स्टॉक का इंतज़ार है। आने पर ग्राहक को कॉल करेंगे।'),
    ('note', 'hi', 40, 'ले जाने के लिए तैयार', 'सामान स्टोर से ले जाने के लिए तैयार है।');

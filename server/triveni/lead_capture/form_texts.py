"""The public form's own words, by the company's message language."""

FORM_TEXTS = {
    "en": {
        "intro": "Leave your details and we will get back to you.",
        "name": "Your name",
        "phone": "Mobile number",
        "email": "Email",
        "note": "What do you need?",
        "optional": "optional",
        "choose": "Choose",
        "consent": "You may send me messages by chat, SMS and email.",
        "submit": "Send enquiry",
        "required": "Please fill this in.",
        "invalid": "Please check this.",
        "thanks": "Thank you. We have your enquiry and will contact you soon.",
        "rate_limited": "Too many enquiries came from your network. Please try again in a few minutes.",
    },
    "hi": {
        "intro": "अपनी जानकारी दें, हम आपसे संपर्क करेंगे।",
        "name": "आपका नाम",
        "phone": "मोबाइल नंबर",
        "email": "ईमेल",
        "note": "आपको क्या चाहिए?",
        "optional": "वैकल्पिक",
        "choose": "चुनें",
        "consent": "आप मुझे चैट, SMS और ईमेल से संदेश भेज सकते हैं।",
        "submit": "पूछताछ भेजें",
        "required": "कृपया इसे भरें।",
        "invalid": "कृपया इसे जाँचें।",
        "thanks": "धन्यवाद। आपकी पूछताछ मिल गई है, हम जल्द संपर्क करेंगे।",
        "rate_limited": "आपके नेटवर्क से बहुत पूछताछ आई हैं। कुछ मिनट बाद फिर कोशिश करें।",
    },
}

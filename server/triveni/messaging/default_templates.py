from typing import NamedTuple

from triveni.messaging.models import TemplatePurpose


class DefaultTemplate(NamedTuple):
    name: str
    subject: str
    body: str


DEFAULT_TEMPLATES: dict[tuple[TemplatePurpose, str], DefaultTemplate] = {
    (TemplatePurpose.GENERAL, "en"): DefaultTemplate(
        "Greeting",
        "Thank you for contacting {{company}}",
        "Hello {{name}}, thank you for contacting {{company}}. How can we help you?",
    ),
    (TemplatePurpose.GENERAL, "hi"): DefaultTemplate(
        "अभिवादन",
        "{{company}} से संपर्क के लिए धन्यवाद",
        "नमस्ते {{name}}, {{company}} से संपर्क करने के लिए धन्यवाद। हम आपकी क्या मदद कर सकते हैं?",
    ),
    (TemplatePurpose.INVOICE, "en"): DefaultTemplate(
        "Invoice",
        "Invoice {{invoice_number}} from {{company}}",
        "Hello {{name}}, your invoice {{invoice_number}} from {{company}} is for {{amount}}, "
        "due on {{due_date}}. View it here: {{link}}",
    ),
    (TemplatePurpose.INVOICE, "hi"): DefaultTemplate(
        "इनवॉइस",
        "{{company}} का इनवॉइस {{invoice_number}}",
        "नमस्ते {{name}}, {{company}} का आपका इनवॉइस {{invoice_number}} {{amount}} का है। "
        "भुगतान की तारीख़ {{due_date}} है। यहाँ देखें: {{link}}",
    ),
    (TemplatePurpose.PAYMENT_REMINDER, "en"): DefaultTemplate(
        "Payment reminder",
        "Payment reminder for {{invoice_number}}",
        "Hello {{name}}, {{amount_due}} is pending on invoice {{invoice_number}} from {{company}}, "
        "due on {{due_date}}. Please ignore this if you have already paid. View and pay: {{link}}",
    ),
    (TemplatePurpose.PAYMENT_REMINDER, "hi"): DefaultTemplate(
        "भुगतान रिमाइंडर",
        "{{invoice_number}} का भुगतान बाकी है",
        "नमस्ते {{name}}, {{company}} के इनवॉइस {{invoice_number}} पर {{amount_due}} बाकी हैं। "
        "देय तारीख़ {{due_date}} है। भुगतान कर चुके हों तो इसे अनदेखा करें। देखें और भुगतान करें: {{link}}",
    ),
    (TemplatePurpose.DOCUMENT, "en"): DefaultTemplate(
        "Quotation, receipt or credit note",
        "{{document}} from {{company}}",
        "Hello {{name}}, {{company}} has sent you {{document}} for {{amount}}. View it here: {{link}}",
    ),
    (TemplatePurpose.DOCUMENT, "hi"): DefaultTemplate(
        "कोटेशन, रसीद या क्रेडिट नोट",
        "{{company}} की ओर से {{document}}",
        "नमस्ते {{name}}, {{company}} की ओर से {{document}}, राशि {{amount}}। यहाँ देखें: {{link}}",
    ),
    (TemplatePurpose.RENEWAL, "en"): DefaultTemplate(
        "Renewal reminder",
        "Renew your policy {{policy_number}}",
        "Hello {{name}}, the expiry date of your {{insurer}} policy {{policy_number}} is {{expiry_date}}. "
        "Please contact {{company}} to renew it and stay covered.",
    ),
    (TemplatePurpose.RENEWAL, "hi"): DefaultTemplate(
        "रिन्यूअल रिमाइंडर",
        "अपनी पॉलिसी {{policy_number}} रिन्यू करें",
        "नमस्ते {{name}}, आपकी {{insurer}} पॉलिसी {{policy_number}} की अंतिम तारीख़ {{expiry_date}} है। "
        "रिन्यू कराने के लिए {{company}} से संपर्क करें।",
    ),
    (TemplatePurpose.PREMIUM, "en"): DefaultTemplate(
        "Premium reminder",
        "Premium due on policy {{policy_number}}",
        "Hello {{name}}, the premium of {{premium}} on your {{insurer}} policy {{policy_number}} "
        "is due on {{due_date}}. Contact {{company}} if you need help.",
    ),
    (TemplatePurpose.PREMIUM, "hi"): DefaultTemplate(
        "प्रीमियम रिमाइंडर",
        "पॉलिसी {{policy_number}} का प्रीमियम देय है",
        "नमस्ते {{name}}, आपकी {{insurer}} पॉलिसी {{policy_number}} का {{premium}} प्रीमियम "
        "{{due_date}} को देय है। मदद के लिए {{company}} से संपर्क करें।",
    ),
    (TemplatePurpose.BIRTHDAY, "en"): DefaultTemplate(
        "Birthday wish",
        "Happy birthday, {{name}}",
        "Happy birthday, {{name}}! All of us at {{company}} wish you a healthy and happy year.",
    ),
    (TemplatePurpose.BIRTHDAY, "hi"): DefaultTemplate(
        "जन्मदिन की बधाई",
        "जन्मदिन मुबारक, {{name}}",
        "जन्मदिन की हार्दिक शुभकामनाएँ, {{name}}! {{company}} की ओर से आपका साल स्वस्थ और सुखद हो।",
    ),
    (TemplatePurpose.BIRTHDAY_MONTH, "en"): DefaultTemplate(
        "Birthday month",
        "It is your birthday month, {{name}}",
        "Hello {{name}}, it is your birthday month! Thank you for being with {{company}}. Have a wonderful year.",
    ),
    (TemplatePurpose.BIRTHDAY_MONTH, "hi"): DefaultTemplate(
        "जन्मदिन का महीना",
        "{{name}}, यह आपके जन्मदिन का महीना है",
        "नमस्ते {{name}}, यह आपके जन्मदिन का महीना है! {{company}} से जुड़े रहने के लिए धन्यवाद। आपका साल शुभ हो।",
    ),
    (TemplatePurpose.CROSS_SELL, "en"): DefaultTemplate(
        "Health cover offer",
        "Is your family's health covered, {{name}}?",
        "Hello {{name}}, one hospital stay can cost years of savings. "
        "Ask {{company}} for a health insurance quote for your family.",
    ),
    (TemplatePurpose.CROSS_SELL, "hi"): DefaultTemplate(
        "हेल्थ बीमा ऑफ़र",
        "{{name}}, क्या आपके परिवार का हेल्थ बीमा है?",
        "नमस्ते {{name}}, अस्पताल का एक बिल बरसों की बचत ले सकता है। परिवार के हेल्थ बीमा के लिए {{company}} से संपर्क करें।",
    ),
    (TemplatePurpose.TICKET, "en"): DefaultTemplate(
        "Request received",
        "We have your request {{ticket_number}}",
        "Hello {{name}}, {{company}} has received your request. Its number is {{ticket_number}}. We will reply soon.",
    ),
    (TemplatePurpose.TICKET, "hi"): DefaultTemplate(
        "अनुरोध मिल गया",
        "आपका अनुरोध {{ticket_number}} हमें मिल गया है",
        "नमस्ते {{name}}, {{company}} को आपका अनुरोध मिल गया है। इसका नंबर {{ticket_number}} है। हम जल्द जवाब देंगे।",
    ),
}

from typing import NamedTuple


class PageTexts(NamedTuple):
    title: str
    message: str
    button: str


class UnsubscribeTexts(NamedTuple):
    email_footer: str
    subscribed: PageTexts
    unsubscribed: PageTexts


UNSUBSCRIBE_TEXTS = {
    "en": UnsubscribeTexts(
        email_footer="To stop offers and greetings, unsubscribe here:",
        subscribed=PageTexts(
            "Stop offers and greetings?",
            "You are subscribed. If you unsubscribe, you will still get your invoices and renewal reminders.",
            "Unsubscribe",
        ),
        unsubscribed=PageTexts(
            "You are unsubscribed",
            "You will get no more offers or greetings. You will still get your invoices and renewal reminders.",
            "Subscribe again",
        ),
    ),
    "hi": UnsubscribeTexts(
        email_footer="ऑफ़र और शुभकामना संदेश यहाँ बंद करें:",
        subscribed=PageTexts(
            "ऑफ़र और शुभकामना संदेश बंद करें?",
            "ये संदेश अभी चालू हैं। बंद करने पर भी आपके इनवॉइस और रिन्यूअल रिमाइंडर आते रहेंगे।",
            "बंद करें",
        ),
        unsubscribed=PageTexts(
            "संदेश बंद कर दिए गए हैं",
            "अब आपको ऑफ़र या शुभकामना संदेश नहीं मिलेंगे। आपके इनवॉइस और रिन्यूअल रिमाइंडर आते रहेंगे।",
            "फिर से चालू करें",
        ),
    ),
}

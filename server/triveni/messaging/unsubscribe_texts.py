from typing import NamedTuple


class PageTexts(NamedTuple):
    title: str
    message: str
    button: str


class UnsubscribeTexts(NamedTuple):
    email_footer: str
    subscribed: PageTexts
    unsubscribed: PageTexts
    resubscribed: PageTexts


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
        resubscribed=PageTexts(
            "You are subscribed again", "You will get offers and greetings as before.", "Unsubscribe"
        ),
    ),
    "hi": UnsubscribeTexts(
        email_footer="ऑफ़र और शुभकामना संदेश यहाँ बंद करें:",
        subscribed=PageTexts(
            "ऑफ़र और शुभकामना संदेश बंद करें?",
            "ये संदेश अभी चालू हैं। बंद करने पर भी आपके इनवॉइस और रिन्यूअल रिमाइंडर आते रहेंगे।",
            "संदेश बंद करें",
        ),
        unsubscribed=PageTexts(
            "संदेश बंद कर दिए गए हैं",
            "अब आपको ऑफ़र या शुभकामना संदेश नहीं मिलेंगे। आपके इनवॉइस और रिन्यूअल रिमाइंडर आते रहेंगे।",
            "फिर से चालू करें",
        ),
        resubscribed=PageTexts("संदेश फिर से चालू हैं", "आपको ऑफ़र और शुभकामना संदेश पहले की तरह मिलेंगे।", "संदेश बंद करें"),
    ),
}

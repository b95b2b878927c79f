from triveni.notifications.models import NotificationKind

# The title of a push, which the phone shows without running the app.
HEADLINES: dict[NotificationKind, dict[str, str]] = {
    NotificationKind.LEAD_ASSIGNED: {"en": "New lead for you", "hi": "आपके लिए नई लीड"},
    NotificationKind.MESSAGE_FAILED: {"en": "Message not delivered", "hi": "संदेश नहीं पहुँचा"},
    NotificationKind.MESSAGE_RECEIVED: {"en": "New message", "hi": "नया संदेश"},
    NotificationKind.POLICY_EXPIRING: {"en": "Policy expiring", "hi": "पॉलिसी ख़त्म होने वाली है"},
    NotificationKind.PREMIUM_DUE: {"en": "Premium due", "hi": "प्रीमियम देय है"},
}

from triveni.notifications.models import NotificationKind

# The title of a push, which the phone shows without running the app.
HEADLINES: dict[NotificationKind, dict[str, str]] = {
    NotificationKind.AUTOMATION_ALERT: {"en": "Automation alert", "hi": "ऑटोमेशन की सूचना"},
    NotificationKind.FOLLOW_UP_DUE: {"en": "Time to follow up", "hi": "फ़ॉलो-अप का समय"},
    NotificationKind.TASK_ASSIGNED: {"en": "New task for you", "hi": "आपके लिए नया काम"},
    NotificationKind.TASK_DUE: {"en": "Task reminder", "hi": "काम का रिमाइंडर"},
    NotificationKind.TICKET_ASSIGNED: {"en": "Ticket for you", "hi": "आपके लिए टिकट"},
    NotificationKind.LEAD_ASSIGNED: {"en": "New lead for you", "hi": "आपके लिए नई लीड"},
    NotificationKind.MESSAGE_FAILED: {"en": "Message not delivered", "hi": "संदेश नहीं पहुँचा"},
    NotificationKind.MESSAGE_RECEIVED: {"en": "New message", "hi": "नया संदेश"},
    NotificationKind.POLICY_EXPIRING: {"en": "Policy expiring", "hi": "पॉलिसी ख़त्म होने वाली है"},
    NotificationKind.PREMIUM_DUE: {"en": "Premium due", "hi": "प्रीमियम देय है"},
}

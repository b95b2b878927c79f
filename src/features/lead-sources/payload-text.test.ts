import { formatPayload } from './payload-text';

test('a JSON payload gets one line per filled field', () => {
  const payload = '{"RESPONSE": {"SENDER_NAME": "Priya", "SENDER_EMAIL": "", "CITY": null}, "values": ["98765"]}';

  expect(formatPayload(payload)).toBe('SENDER_NAME: Priya\nvalues: 98765');
});

test.each(['name=Priya&mobile=98765', '{"name": ', '{}'])('the payload %s is shown as it is', (payload) => {
  expect(formatPayload(payload)).toBe(payload);
});

import { t } from '@lingui/core/macro';

it.each(['\\u202e', 'C:\\x41'])(
  "leaves the escape sequence in the user's text %s undecoded",
  (name) => {
    expect(t`Remove ${name}?`).toBe(`Remove ${name}?`);
  },
);

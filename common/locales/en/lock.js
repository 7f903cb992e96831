export default {
  errors: {
    lock_minutes_range: 'Choose from 1 to 480 minutes',
    pin_length: 'A PIN has 6 digits',
    wrong_pin: 'This is not your PIN',
    unlock_too_soon: 'Too many wrong passwords. Wait a minute, then try again.',
    opens_no_work: 'This password does not open the earlier work',
  },
  lock: {
    title: 'Sanara is locked',
    unlock: 'Unlock',
    pin: 'PIN',
    usePassword: 'Use my password',
    usePin: 'Use my PIN',
    pinRemoved: 'Five wrong tries removed the PIN. Enter your password.',
    forgot: 'Forgot it, or not you?',
    forgotHint:
      'Unsent work stays on this device until its owner signs in. With a connection, a new or temporary password also works here.',
    toSignIn: 'Go to sign-in',
    convert: {
      title: 'Protect this device',
      intro:
        'Sanara now encrypts what it keeps here, and locks when you are away. Enter your password to turn this on.',
      submit: 'Protect this device',
    },
    offer: {
      title: 'Unlock faster with a PIN',
      intro: 'Choose 6 digits to enter in place of your password. They work on this device only.',
    },
    notNow: 'Not now',
    newPin: 'New PIN',
    pinHint: '6 digits that others would not guess',
    savePin: 'Save PIN',
    pinSaved: 'PIN saved',
    settings: {
      title: 'Lock and PIN',
      intro:
        'The register and your work are encrypted on this device. Sanara locks when you are away, and unlocks with no connection.',
      onlineOnly:
        'This sign-in keeps no register here, so it has no PIN. Unlocking needs your password and a connection.',
      notYet: 'This device is not protected yet. Sanara will ask for your password once it has a connection.',
      lockNow: 'Lock now',
      choosePin: 'Choose a PIN',
      changePin: 'Change the PIN',
      removePin: 'Remove the PIN',
      pinGone: 'PIN removed',
      after: 'Lock after',
      afterHint: 'The time away, on every user’s devices',
      minutes: { one: '%{count} minute', other: '%{count} minutes' },
      saved: 'Lock time saved',
    },
    earlier: {
      title: 'Earlier work is locked',
      message: 'This device holds work of yours that opens only with the password that you last used here.',
      open: 'Open it',
      password: 'Earlier password',
      opened: 'The earlier work is open, and will be sent',
    },
  },
};

export const auth = {
  tagline: "Know what your pack weighs before you lift it.",
  sessionExpired: "Please sign in again. Your unsynced changes are still on this phone.",
  accountDeleted: "Your account has been deleted.",
  email: "Email address",
  invalidEmail: "Enter an email address like name@example.com",
  sendCode: "Email me a code",
  or: "or",
  continueWithApple: "Continue with Apple",
  continueWithGoogle: "Continue with Google",
  code: {
    title: "Check your email",
    message: "Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.",
    label: "Sign-in code",
    submit: "Sign in",
    resend: "Send a new code",
    resent: "We sent you a new code.",
  },
} as const;

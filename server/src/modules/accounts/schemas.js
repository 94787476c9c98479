import Type from 'typebox';
import { Email, OptionalText, RequiredText, Timestamp, Uuid } from '../../schemas.js';

const NewPassword = Type.String({ minLength: 8, maxLength: 256 });
const Password = Type.String({ minLength: 1, maxLength: 256 });
const Code = Type.String({ maxLength: 64 });
const TwoStepCode = Type.Optional(
  Type.String({ maxLength: 64, description: 'A TOTP code or a recovery code' }),
);
const DisplayLabel = RequiredText(200);
const DeviceName = OptionalText(200);

export const User = Type.Object(
  {
    id: Uuid,
    email: Type.String(),
    displayLabel: Type.String(),
    vaultId: Uuid,
    hasPassword: Type.Boolean(),
    twoStepEnabled: Type.Boolean(),
    reviewReminderEnabled: Type.Boolean(),
    createdAt: Timestamp,
  },
  { $id: 'User' },
);

export const Session = Type.Object(
  {
    id: Uuid,
    deviceName: Type.String(),
    createdAt: Timestamp,
    lastUsedAt: Timestamp,
    isCurrent: Type.Boolean(),
  },
  { $id: 'Session' },
);

export const Challenge = Type.Object({ challengeId: Uuid }, { $id: 'Challenge' });
export const SignIn = Type.Object(
  { token: Type.String(), user: Type.Ref('User') },
  { $id: 'SignIn' },
);
export const TwoStepSetup = Type.Object(
  { secret: Type.String(), otpauthUrl: Type.String() },
  { $id: 'TwoStepSetup' },
);
export const RecoveryCodes = Type.Object(
  { recoveryCodes: Type.Array(Type.String()) },
  { $id: 'RecoveryCodes' },
);

export const SignupBody = Type.Object({
  email: Email,
  password: NewPassword,
  displayLabel: DisplayLabel,
});
export const EmailBody = Type.Object({ email: Email });
export const PasswordBody = Type.Object({ password: NewPassword });
export const PasswordResetBody = Type.Object({ email: Email, password: NewPassword });
export const ResendBody = Type.Object({ challengeId: Uuid });
export const CodeBody = Type.Object({ challengeId: Uuid, code: Code });
export const TotpBody = Type.Object({ code: Code });

export const VerifyBody = Type.Object({
  ...CodeBody.properties,
  twoStepCode: TwoStepCode,
  deviceName: DeviceName,
});

export const LoginBody = Type.Object({
  email: Email,
  password: Password,
  twoStepCode: TwoStepCode,
  deviceName: DeviceName,
});

export const ReauthenticateBody = Type.Object(
  {
    password: Type.Optional(Password),
    challengeId: Type.Optional(Uuid),
    code: Type.Optional(Code),
    twoStepCode: TwoStepCode,
  },
  { anyOf: [{ required: ['password'] }, { required: ['challengeId', 'code'] }] },
);

export const UserPatchBody = Type.Object({
  displayLabel: Type.Optional(DisplayLabel),
  reviewReminderEnabled: Type.Optional(Type.Boolean()),
});

import { Platform, type TextStyle } from 'react-native';
import { iOSUIKit, systemWeights, webWeights } from 'react-native-typography';

const { bold } = systemWeights;
// Roboto has no semibold: Android takes medium for it, but a browser takes bold.
const semibold =
  Platform.OS === 'web' ? webWeights.medium : systemWeights.semibold;

export const TYPE = {
  headline: { ...bold, fontSize: 26, lineHeight: 32 },
  title: { ...iOSUIKit.title3EmphasizedObject, letterSpacing: 0 },
  heading: iOSUIKit.bodyEmphasizedObject,
  body: iOSUIKit.bodyObject,
  callout: iOSUIKit.calloutObject,
  calloutStrong: { ...iOSUIKit.calloutObject, ...semibold },
  label: iOSUIKit.subheadObject,
  labelStrong: iOSUIKit.subheadEmphasizedObject,
  control: { ...semibold, fontSize: 14, lineHeight: 18 },
  hint: iOSUIKit.footnoteObject,
  hintStrong: iOSUIKit.footnoteEmphasizedObject,
  caption: { ...iOSUIKit.footnoteObject, fontSize: 12, lineHeight: 16 },
  badge: { ...iOSUIKit.caption2Object, ...bold },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;

import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { systemWeights } from 'react-native-typography';
import { SPACE } from '../../libs/theme/measures';
import { AppText } from '../AppText';

interface Props {
  number: number;
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ number, title, hint, children }: Props) {
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="title">
          <Text style={systemWeights.regular}>{number}. </Text>
          {title}
        </AppText>
        {hint ? <AppText tone="muted">{hint}</AppText> : null}
      </View>
      <View style={styles.fields}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginBottom: 12 },
  fields: { gap: SPACE.field },
});

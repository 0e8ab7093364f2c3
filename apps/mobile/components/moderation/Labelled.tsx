import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Someone's words under a caption. They get a block of their own, so right-to-left text cannot reorder ours. */
export function Labelled({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View>
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
      {text ? <Text variant="subhead">{text}</Text> : null}
    </View>
  );
}

import { TEXT_LIMITS, type Place } from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePlaceSearch } from '@/hooks/use-places';
import { describeError } from '@/lib/i18n/describe-error';
import { makeStyles, usePalette } from '@/theme/styles';
import { cardShadow, corners, fonts, sizes, space } from '@/theme/tokens';

export function TownSearch({ onChosen }: { onChosen: (place: Place) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const { places, current, error } = usePlaceSearch(text);

  function choose(place: Place | undefined): void {
    if (!place) return;
    Keyboard.dismiss();
    setText('');
    onChosen(place);
  }

  const emptyNote = places ? t('map.noTowns') : t('map.searching');
  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        <View style={styles.field}>
          <Icon name="search" />
          <TextInput
            role="searchbox"
            aria-label={t('map.search')}
            placeholder={t('map.search')}
            placeholderTextColor={usePalette().secondary}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => current && choose(places?.[0])}
            maxLength={TEXT_LIMITS.placeName.max}
            autoCorrect={false}
            returnKeyType="search"
            style={styles.input}
          />
          {text !== '' && (
            <IconButton icon="close" label={t('map.clearSearch')} onPress={() => setText('')} />
          )}
        </View>
        {text.trim() !== '' && (
          <ScrollView
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={styles.results}
          >
            {places?.map((place) => (
              <Row
                key={`${place.name} ${place.lat} ${place.lng}`}
                label={place.name}
                detail={place.region}
                onPress={() => choose(place)}
              />
            ))}
            {!places?.length && (
              <Text role="status" variant="subhead" tone="secondary" style={styles.note}>
                {error ? describeError(error) : emptyNote}
              </Text>
            )}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { position: 'absolute', inset: space.sm, pointerEvents: 'box-none' },
  card: {
    maxHeight: '100%',
    borderRadius: corners.row,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  field: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.xs,
    borderRadius: corners.row,
    fontSize: fonts.body.fontSize,
    color: colors.text,
    outlineColor: colors.accent,
  },
  results: { flexGrow: 0, borderTopWidth: 1, borderTopColor: colors.separator },
  note: { padding: space.lg },
}));

import { countCharacters, messageBodySchema, TEXT_LIMITS, tidyText } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { GROWING_INPUT } from '@/components/ui/growing-input';
import { IconButton } from '@/components/ui/IconButton';
import { BottomBar } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { useOutbox } from '@/hooks/use-outbox';
import { randomId } from '@/lib/random-id';
import { readChatDraft, setChatDraft, useChatDraft } from '@/stores/chat-drafts';
import { draftKey } from '@/stores/draft-store';
import { showToast } from '@/stores/toast';
import { makeStyles, usePalette } from '@/theme/styles';
import { corners, fonts, sizes, space } from '@/theme/tokens';

const { max } = TEXT_LIMITS.message;
const COUNT_FROM = max * 0.9;

export function Composer({
  conversationId,
  onSent,
}: {
  conversationId: string;
  onSent: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const outbox = useOutbox();
  const key = draftKey(useAccount().id, conversationId);
  const draft = useChatDraft(key);
  const used = countCharacters(tidyText(draft));

  function send(): void {
    // Read from the store, so that a second tap before the next render finds nothing to send.
    const { data: body } = messageBodySchema.safeParse(readChatDraft(key));
    if (!body) return;
    setChatDraft(key, '');
    outbox.add({ conversationId, clientId: randomId(), body }).then(onSent, () => {
      setChatDraft(key, body + readChatDraft(key));
      showToast(t('chat.notSaved'));
    });
  }

  return (
    <BottomBar>
      {used >= COUNT_FROM && (
        <Text variant="footnote" tone={used > max ? 'danger' : 'secondary'} aria-live="polite">
          {used}/{max} {used > max && t('common.invalid.tooLong', { count: max })}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          {...GROWING_INPUT}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.secondary}
          value={draft}
          onChangeText={(text) => setChatDraft(key, text)}
          style={[styles.input, GROWING_INPUT.style]}
        />
        <IconButton
          look="filled"
          icon="arrow-up"
          label={t('chat.send')}
          disabled={used === 0 || used > max}
          onPress={send}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    maxHeight: sizes.target * 3,
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.sheet,
    fontSize: fonts.body.fontSize,
    color: colors.text,
    outlineColor: colors.accent,
  },
}));

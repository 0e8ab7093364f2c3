import type { DogProfile } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

function WordsSection({
  title,
  pills = [],
  text,
}: {
  title: string;
  pills?: string[];
  text?: string;
}): ReactElement | null {
  if (pills.length === 0 && !text) return null;
  return (
    <Section title={title}>
      <Card>
        {pills.length > 0 && (
          <Wrap>
            {pills.map((label) => (
              <Pill key={label} large label={label} />
            ))}
          </Wrap>
        )}
        {text ? <Text>{text}</Text> : null}
      </Card>
    </Section>
  );
}

interface Props {
  dog: DogProfile;
  onOpenDog: (dogId: string) => void;
}

/** Cautions come first, so that they are on screen before anyone says hello. */
export function ProfileSections({ dog, onOpenDog }: Props): ReactElement {
  const { t } = useTranslation();
  const walkStyle = [t(`dog.pacePhrase.${dog.walkPace}`), t(`dog.lengthPhrase.${dog.walkLength}`)];
  return (
    <>
      {dog.cautions ? <Callout tone="caution" title={t('dog.field.cautions')} text={dog.cautions} /> : null}
      <WordsSection
        title={t('dog.field.personality')}
        pills={dog.personality.map((trait) => t(`dog.personality.${trait}`))}
        text={dog.personalityNote}
      />
      <WordsSection title={t('dog.field.walkStyle')} pills={walkStyle} text={dog.walkPreference} />
      <WordsSection title={t('dog.field.firstMeetMemo')} text={dog.firstMeetMemo} />
      <WordsSection title={t('dog.field.tags')} pills={dog.tags} />
      <Section title={t('dog.owner')}>
        <RowGroup>
          <Row icon="person-circle-outline" label={dog.owner.nickname} />
          {dog.otherDogs.map(({ id, name, photo }) => (
            <Row
              key={id}
              leading={<DogAvatar photo={photo} />}
              label={name}
              detail={t('dog.otherDogs')}
              onPress={() => onOpenDog(id)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

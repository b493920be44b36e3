import {
  findUnavailableTopics,
  getPrimer,
  LANGUAGE_NAMES,
  TOPIC_NAMES,
  type Lang,
  type TopicId,
} from '@dry-run/engine';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { TOPIC_ICONS } from '../../../../constants/topicIcons';
import {
  BackButton,
  Button,
  Card,
  Column,
  IconTile,
  InlineCodeText,
  Notice,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { usePreference } from '../../preferences/preferencesStore';
import { CodeListing } from '../../task/components/CodeListing';
import { PrimerPoints } from '../components/PrimerPoints';

function NoTasksNotice({ lang }: { lang: Lang }): ReactElement {
  return (
    <Notice
      tone="accent"
      icon="info"
      title={`No ${LANGUAGE_NAMES[lang]} tasks on this topic yet`}
      message="It works the same way in the other languages, so you can practise it in one of them."
      action={{ label: 'Choose languages', onPress: () => router.navigate('/languages') }}
    />
  );
}

export function PrimerScreen({ topic }: { topic: TopicId }): ReactElement {
  const langs = usePreference('langs');
  const fontSize = usePreference('fontSize');
  const [selectedLang, setSelectedLang] = useState<Lang>();
  const lang = langs.find(candidate => candidate === selectedLang) ?? langs[0] ?? 'py';
  const { points, example, solution } = getPrimer(topic, lang);
  const unavailableTopics = findUnavailableTopics({
    topics: [topic],
    langs: [lang],
    difficulty: 'mixed',
  });
  return (
    <Screen>
      <ScreenHeader title="Primer" leading={<BackButton />} />
      <ScreenBody>
        <Row gap="md">
          <IconTile icon={TOPIC_ICONS[topic]} size={44} />
          <Column isFlexible>
            <Text role="heading" variant="title">
              {TOPIC_NAMES[topic]}
            </Text>
            <Text variant="small" color="secondaryText">
              How to read it in {LANGUAGE_NAMES[lang]}
            </Text>
          </Column>
        </Row>
        {langs.length > 1 && (
          <SegmentedControl
            label="Language"
            segments={langs.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={lang}
            onChange={setSelectedLang}
            trackColor="border"
          />
        )}
        <PrimerPoints points={points} />
        <SectionHeader title="Worked example" />
        <CodeListing
          code={example.code}
          lang={lang}
          fontSize={fontSize}
          runnableSource={example.runnableSource}
        />
        <Card color="correctTint">
          <InlineCodeText variant="small">{solution}</InlineCodeText>
        </Card>
        {unavailableTopics.length > 0 && <NoTasksNotice lang={lang} />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Step through the example"
          leadingIcon="play"
          onPress={() => router.navigate(`/primers/${topic}/${lang}`)}
        />
      </ScreenFooter>
    </Screen>
  );
}

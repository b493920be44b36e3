import { getPrimer, type Lang, type TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { TracePlayer } from '../components/TracePlayer';

interface PrimerExampleScreenProps {
  topic: TopicId;
  lang: Lang;
}

export function PrimerExampleScreen({ topic, lang }: PrimerExampleScreenProps): ReactElement {
  const { example, trace } = getPrimer(topic, lang);
  return <TracePlayer key={example.id} task={example} trace={trace} />;
}

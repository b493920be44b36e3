import { MAX_VARIANT_COUNT, type Test } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';

import {
  BackButton,
  Button,
  ButtonRow,
  Fact,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  SegmentedControl,
  Stepper,
  type Segment,
} from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { PaperPicture } from '../components/PaperPicture';
import { usePrintPaper, type DocumentKind } from '../hooks/usePrintPaper';

const DEFAULT_VARIANT_COUNT = 2;

const DOCUMENT_SEGMENTS: readonly Segment<DocumentKind>[] = [
  { value: 'worksheets', label: 'Worksheets' },
  { value: 'answerKey', label: 'Answer key' },
];

export function PrintScreen({ test }: { test: Test }): ReactElement {
  const printing = usePrintPaper(test);
  const [documentKind, setDocumentKind] = useState<DocumentKind>('worksheets');
  const [variantCount, setVariantCount] = useState(test.shuffle ? DEFAULT_VARIANT_COUNT : 1);
  const pendingDestination = printing.isPending ? printing.variables.destination : null;
  return (
    <Screen>
      <ScreenHeader title="Print paper variants" leading={<BackButton />} />
      <ScreenBody>
        <SegmentedControl
          label="Document"
          segments={DOCUMENT_SEGMENTS}
          value={documentKind}
          onChange={setDocumentKind}
          trackColor="border"
        />
        <PaperPicture isAnswerKey={documentKind === 'answerKey'} sheetCount={variantCount} />
        <ListGroup>
          <ListRow
            title="Variants"
            subtitle={`From 1 to ${MAX_VARIANT_COUNT}`}
            trailing={
              <Stepper
                unit="variants"
                value={variantCount}
                min={1}
                max={MAX_VARIANT_COUNT}
                onChange={setVariantCount}
              />
            }
          />
          <ListRow
            title={test.title}
            subtitle={`${formatCount(test.count, 'task')}. Each variant has its own numbers and order.`}
          />
        </ListGroup>
        <Fact
          icon="key"
          label="The answer key is a separate document, so it is never handed out by mistake."
        />
        {test.state === 'draft' && (
          <Fact
            icon="edit-2"
            label="Editing a draft changes its tasks. Print the key before you edit."
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        {printing.isError && <RequestErrorNotice error={printing.error} />}
        <ButtonRow>
          <Button
            label="Save as PDF"
            leadingIcon="download"
            variant="secondary"
            isLoading={pendingDestination === 'pdf'}
            isDisabled={pendingDestination === 'printer'}
            onPress={() => printing.mutate({ documentKind, variantCount, destination: 'pdf' })}
          />
          <Button
            label="Print"
            leadingIcon="printer"
            isLoading={pendingDestination === 'printer'}
            isDisabled={pendingDestination === 'pdf'}
            onPress={() => printing.mutate({ documentKind, variantCount, destination: 'printer' })}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

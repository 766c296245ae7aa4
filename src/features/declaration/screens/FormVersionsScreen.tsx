import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button, IconButton } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Column, Row } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useLiveDocument } from '@/core/server';
import { formatFullDateTime } from '@/domain/common/time';
import { CURRENT_FORM_ID } from '@/domain/declaration';
import { FormPreview } from '../components/FormPreview';

export function FormVersionsScreen({ navigation }: RouteProps) {
  const [selectedVersion, setSelectedVersion] = useState<number | null>(null);
  const currentVersion = useLiveDocument('declarationForms', CURRENT_FORM_ID).data?.version;
  const source = useLiveDocument(
    'declarationForms',
    selectedVersion === null ? CURRENT_FORM_ID : String(selectedVersion),
  );

  function openEditor(): void {
    setSelectedVersion(null);
    navigation.navigate('FormEditor');
  }

  return (
    <Screen
      title="Declaration form"
      footer={<Button label="Edit the form" icon="pencil-outline" onPress={openEditor} />}
    >
      <DataView source={source}>
        {(form) => (
          <>
            <Row>
              <IconButton
                icon="chevron-left"
                label="Earlier version"
                isDisabled={form.version === 1}
                onPress={() => setSelectedVersion(form.version - 1)}
              />
              <Column gap="none" isFlexible>
                <AppText
                  variant="strong"
                  isCentered
                >{`Version ${form.version}${form.version === currentVersion ? ' (current)' : ''}`}</AppText>
                <AppText variant="caption" isCentered>
                  {formatFullDateTime(form.publishedAt)}
                </AppText>
              </Column>
              <IconButton
                icon="chevron-right"
                label="Later version"
                isDisabled={form.version === currentVersion}
                onPress={() => setSelectedVersion(form.version + 1)}
              />
            </Row>
            <FormPreview key={form.version} form={form} />
          </>
        )}
      </DataView>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { type DefaultValues, useForm, useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { FormChoiceGroup, FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/FormScreen';
import { Card } from '@/components/Layout';
import { CODE_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/TextField';
import { useIdUpload } from '@/core/party';
import { normalizeCode } from '@/domain/common/text';
import {
  createPassengerFormSchema,
  GENDER_LABELS,
  hasAadhaarChecksumError,
  ID_TYPE_LABELS,
  type IdType,
  INDIA,
  MAX_AGE,
  MIN_AGE,
  type Passenger,
  type PassengerInput,
  requiresIdDocument,
} from '@/domain/party';
import type { Action } from '@/lib/hooks/useAction';
import { IdUploadRow } from './IdUploadRow';
import { NationalityField } from './NationalityField';

type PassengerValues = DefaultValues<PassengerInput>;

interface PassengerFormProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  initialValues: PassengerValues | undefined;
  submission: Action<[Passenger]>;
  onValuesChange?: (values: PassengerInput) => void;
  pinnedContent?: ReactNode;
  leadingContent?: ReactNode;
}

export function PassengerForm({
  initialValues,
  submission,
  onValuesChange,
  leadingContent,
  children,
  ...screenProps
}: PassengerFormProps) {
  const [defaultValues] = useState<PassengerValues>(() => ({
    id: randomUUID(),
    name: '',
    age: '',
    gender: undefined,
    nationality: INDIA,
    idType: 'aadhaar',
    idNumber: '',
    idDocumentId: null,
    ...initialValues,
  }));
  const { control, handleSubmit, setValue, subscribe, formState } = useForm<
    PassengerInput,
    unknown,
    Passenger
  >({
    resolver: zodResolver(createPassengerFormSchema(defaultValues.idNumber)),
    defaultValues,
  });
  const [id, name, nationality, idType, idNumber, uploadedDocumentId] = useWatch({
    control,
    name: ['id', 'name', 'nationality', 'idType', 'idNumber', 'idDocumentId'],
  });
  // The file that the form opened with shows the ID number that it opened with.
  const hasNewIdNumber =
    Boolean(defaultValues.idNumber) && normalizeCode(idNumber) !== defaultValues.idNumber;
  const idDocumentId =
    hasNewIdNumber && uploadedDocumentId === defaultValues.idDocumentId ? null : uploadedDocumentId;
  const upload = useIdUpload(id, (documentId) => setValue('idDocumentId', documentId, { shouldDirty: true }));

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onValuesChange?.(values) }),
    [subscribe, onValuesChange],
  );

  function selectIdType(nextIdType: IdType): void {
    // The uploaded file shows the previous type of ID.
    if (nextIdType !== idType) setValue('idDocumentId', null);
    setValue('idType', nextIdType, { shouldDirty: true });
  }

  function selectNationality(code: string): void {
    setValue('nationality', code, { shouldDirty: true });
    if (code !== INDIA && !idNumber) selectIdType('passport');
  }

  const isAadhaar = idType === 'aadhaar';
  return (
    <FormScreen
      {...screenProps}
      onSubmit={handleSubmit((passenger) => submission.run({ ...passenger, idDocumentId }))}
      isDirty={formState.isDirty}
      status={{ ...submission, isPending: submission.isPending || upload.isPending }}
    >
      {leadingContent}
      <FormTextField control={control} name="name" label="Full name" {...NAME_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="age"
        label="Age"
        inputMode="numeric"
        hint={`The trek is open to ages ${MIN_AGE} to ${MAX_AGE}.`}
      />
      <FormChoiceGroup control={control} name="gender" label="Gender" options={toOptions(GENDER_LABELS)} />
      <NationalityField value={nationality} onChange={selectNationality} />
      <ChoiceGroup
        label="ID type"
        options={toOptions(ID_TYPE_LABELS)}
        value={idType}
        onChange={selectIdType}
      />
      <FormTextField
        control={control}
        name="idNumber"
        label="ID number"
        {...CODE_INPUT_PROPS}
        inputMode={isAadhaar ? 'numeric' : 'text'}
        hint={
          isAadhaar
            ? 'Only the last four digits leave this phone, to match the card at the gate. Any other ID works too.'
            : undefined
        }
      />
      {isAadhaar && hasAadhaarChecksumError(idNumber) && (
        <Banner tone="warning" message="Please check this number. It may have a typing mistake." />
      )}
      {requiresIdDocument({ nationality, idType }) && (
        <Card>
          {isAadhaar && (
            <Banner tone="info" message="Upload a masked Aadhaar, or cover the first eight digits." />
          )}
          <IdUploadRow ownerName={name || 'this passenger'} documentId={idDocumentId} upload={upload} />
        </Card>
      )}
      {children}
    </FormScreen>
  );
}

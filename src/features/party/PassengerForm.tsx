import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, useForm, useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/FormScreen';
import { Card } from '@/components/Layout';
import { CODE_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/TextField';
import { useIdUpload } from '@/core/party';
import {
  createPassengerFormSchema,
  GENDER_LABELS,
  hasAadhaarChecksumError,
  ID_TYPE_LABELS,
  type IdType,
  INDIA,
  isIdFileApplicable,
  isIdTypeAllowed,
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
  onSaved?: () => void;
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
  const { control, handleSubmit, setValue, setFocus, getValues, formState } = useForm<
    PassengerInput,
    unknown,
    Passenger
  >({
    resolver: zodResolver(createPassengerFormSchema(defaultValues.idNumber)),
    defaultValues,
  });
  const [id, name, age, gender, nationality, idType, idNumber] = useWatch({
    control,
    name: ['id', 'name', 'age', 'gender', 'nationality', 'idType', 'idNumber'],
  });
  // Every file is kept while the form is open, so undoing a change brings its file back.
  const [files, setFiles] = useState(() =>
    defaultValues.idDocumentId ? [{ documentId: defaultValues.idDocumentId, owner: getValues() }] : [],
  );
  const idDocumentId =
    files.find(({ owner }) => isIdFileApplicable(owner, { name, idType, idNumber }))?.documentId ?? null;
  const upload = useIdUpload(id, (documentId) =>
    setFiles((earlier) => [{ documentId, owner: getValues() }, ...earlier]),
  );

  const reportValues = useEffectEvent(() => onValuesChange?.({ ...getValues(), idDocumentId }));
  useEffect(() => {
    reportValues();
  }, [name, age, gender, nationality, idType, idDocumentId]);

  function selectIdType(nextIdType: IdType): void {
    setValue('idType', nextIdType, { shouldDirty: true });
  }

  function selectNationality(code: string): void {
    setValue('nationality', code, { shouldDirty: true });
    if ((code !== INDIA && !idNumber) || !isIdTypeAllowed({ nationality: code, idType }))
      selectIdType('passport');
  }

  function selectGender(nextGender: Passenger['gender']): void {
    setValue('gender', nextGender, { shouldDirty: true, shouldValidate: true });
    if (name && age && !idNumber) setFocus('idNumber');
  }

  const isAadhaar = idType === 'aadhaar';
  return (
    <FormScreen
      {...screenProps}
      onSubmit={handleSubmit((passenger) => submission.run({ ...passenger, idDocumentId }))}
      isDirty={formState.isDirty || idDocumentId !== defaultValues.idDocumentId}
      status={{ ...submission, isPending: submission.isPending || upload.isPending }}
    >
      {leadingContent}
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        {...NAME_INPUT_PROPS}
        autoFocus={!defaultValues.name}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('age')}
      />
      <FormTextField
        control={control}
        name="age"
        label="Age"
        inputMode="numeric"
        hint={`The trek is open to ages ${MIN_AGE} to ${MAX_AGE}.`}
      />
      <ChoiceGroup
        label="Gender"
        options={toOptions(GENDER_LABELS)}
        value={gender}
        onChange={selectGender}
        errorMessage={formState.errors.gender?.message}
      />
      <NationalityField value={nationality} onChange={selectNationality} />
      <ChoiceGroup
        label="ID type"
        options={toOptions(ID_TYPE_LABELS).filter(({ value }) =>
          isIdTypeAllowed({ nationality, idType: value }),
        )}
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

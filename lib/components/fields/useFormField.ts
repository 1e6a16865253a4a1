import { useField, useFormikContext } from 'formik';
import { useEffect, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { TextInput } from 'react-native';

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

interface InputBinding<Value> extends FieldBinding<Value> {
  onBlur: () => void;
  ref: RefObject<TextInput | null>;
}

/** Formik keeps no order of its fields, so each form's mounted inputs are listed here. */
const inputNamesByForm = new WeakMap<object, Set<string>>();

function getInputNames(formKey: object): Set<string> {
  const inputNames = inputNamesByForm.get(formKey) ?? new Set<string>();
  inputNamesByForm.set(formKey, inputNames);
  return inputNames;
}

/** Binds a control to the Formik field `name`. Its error shows after a blur or a submit. */
export function useFormField<Value>(name: string): FieldBinding<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue }] = useField<Value>(name);
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    onChange: (nextValue) => void setValue(nextValue),
  };
}

/** Also focuses the input when a submit ends and it is the first mounted input with an error. */
export function useFormInput<Value>(name: string, outerRef?: Ref<TextInput>): InputBinding<Value> {
  const { isSubmitting, submitCount, getFieldMeta, setFieldTouched, registerField } =
    useFormikContext();
  const inputRef = useRef<TextInput>(null);
  const handledSubmitCountRef = useRef(submitCount);
  // `registerField` keeps its identity for the lifetime of a form.
  const inputNames = getInputNames(registerField);

  useImperativeHandle<TextInput | null, TextInput | null>(outerRef, () => inputRef.current);

  useEffect(() => {
    inputNames.add(name);
    return () => void inputNames.delete(name);
  }, [inputNames, name]);

  useEffect(() => {
    if (isSubmitting || handledSubmitCountRef.current === submitCount) return;
    handledSubmitCountRef.current = submitCount;
    const firstInvalidName = [...inputNames].find((inputName) => getFieldMeta(inputName).error);
    if (firstInvalidName === name) inputRef.current?.focus();
  }, [getFieldMeta, inputNames, isSubmitting, name, submitCount]);

  return { ...useFormField<Value>(name), ref: inputRef, onBlur: () => void setFieldTouched(name) };
}

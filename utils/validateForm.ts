import { type FormikErrors, yupToFormErrors } from 'formik';
import { type Schema, ValidationError } from 'yup';

/** For Formik's `validate`. Its `validationSchema` replaces '' with undefined, which a strict text schema rejects. */
export const validateForm = <Values>(schema: Schema, values: Values): FormikErrors<Values> => {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return yupToFormErrors(error);
  }
};

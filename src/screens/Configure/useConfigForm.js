import { missionConfigSchema, SPEED_KMH, WIDTH_M } from '@swathline/domain/missionConfig.js';
import { useFormik } from 'formik';
import { useEffect, useMemo } from 'react';
import { useActions } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Writes either end of a metric range as a value that is still valid when typed. */
const limitIn = (measure, range) => (limit) =>
  `${measure.limits(range)[limit === range.min ? 'min' : 'max']} ${measure.unit}`;

/**
 * A Formik form of a mission's settings, in metric. `submitForm` resolves to the saved mission, or
 * to nothing if the values are invalid or the save fails; `status` then holds the failure.
 */
export function useConfigForm(mission, boundary) {
  const { saveMission } = useActions();
  const format = useFormat();
  const validationSchema = useMemo(
    () =>
      missionConfigSchema({
        boundary,
        showSpeed: limitIn(format.speed, SPEED_KMH),
        showWidth: limitIn(format.width, WIDTH_M),
      }),
    [boundary, format],
  );

  const form = useFormik({
    initialValues: mission.config,
    validationSchema,
    async onSubmit(values, { resetForm, setStatus }) {
      try {
        const saved = await saveMission(mission, values);
        resetForm({ values: saved.config });
        return saved;
      } catch (error) {
        setStatus(error.message);
        return null;
      }
    },
  });

  // A colleague's save shows at once, but never replaces edits made here.
  const { dirty, resetForm } = form;
  useEffect(() => {
    if (!dirty) resetForm({ values: mission.config });
  }, [dirty, resetForm, mission.config]);

  return form;
}

import { useField } from 'formik';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import FieldFrame from '../../components/FieldFrame.jsx';
import PickerField from '../../components/PickerField.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { GAP } from '../../constants/layout.js';
import { AppContext } from '../../hooks/useApp.js';

const MONTHS_OFFERED = 24;
const SEASON_MONTHS = 3;

// Months are counted from year 0, so that they can be added to.
const monthOf = (date) => date.getFullYear() * 12 + date.getMonth();
const endOf = (month, day) => new Date(Math.floor(month / 12), month % 12, day, 23, 59, 59, 999);
const daysIn = (month) => endOf(month + 1, 0).getDate();
const monthName = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });
const countFrom = (first, length) => Array.from({ length }, (_, index) => first + index);

export default function EndDateChoice() {
  const { now } = useContext(AppContext);
  const [{ value: until }, { error }, { setValue }] = useField('until');
  const thisMonth = monthOf(new Date(now()));
  const month = monthOf(new Date(until));
  const day = new Date(until).getDate();
  const months = [...new Set([month, ...countFrom(thisMonth, MONTHS_OFFERED)])].sort();
  const choose = (inMonth, onDay) =>
    setValue(endOf(inMonth, Math.min(onDay, daysIn(inMonth))).getTime());

  return (
    <Card title="Seasonal access">
      <SwitchRow
        icon="calendar"
        label="Ends on a set day"
        value={until !== null}
        onChange={(on) => (on ? choose(thisMonth + SEASON_MONTHS, Infinity) : setValue(null))}
      />
      {until !== null && (
        <FieldFrame hint="Access ends at midnight after this day." error={error}>
          <View style={styles.date}>
            <PickerField
              label="Last day"
              value={String(day)}
              options={countFrom(1, daysIn(month)).map((n) => ({ value: `${n}`, label: `${n}` }))}
              onChange={(chosen) => choose(month, Number(chosen))}
              style={styles.day}
            />
            <PickerField
              label="Month"
              value={String(month)}
              options={months.map((n) => ({ value: `${n}`, label: monthName.format(endOf(n, 1)) }))}
              onChange={(chosen) => choose(Number(chosen), day)}
              style={styles.month}
            />
          </View>
        </FieldFrame>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', gap: GAP },
  day: { flex: 1 },
  month: { flex: 1.8 },
});

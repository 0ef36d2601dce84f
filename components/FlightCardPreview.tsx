import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_FOOTNOTE, PEN_LINES, type FlightCard, type Headline } from '@/services/flight-card/card';
import type { Format } from '@/services/units';
import { MarginDiagram } from './drawing/diagrams';
import { Facts } from './figures';
import { FindingNotice } from './FindingNotice';
import { Columns, Section } from './layout';
import { Alarm } from './MarginChip';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

const HeadlineView = ({ label, value, detail, alarm, note }: Headline): ReactElement => (
  <View accessible>
    <Text variant="note">{label}</Text>
    <Text variant="title" testID={label}>
      {value}
    </Text>
    <Text variant="figure">{detail}</Text>
    {alarm && <Alarm text={alarm} />}
    {note && <Text variant="note">{note}</Text>}
  </View>
);

/** What the PDF holds, in its order, at a size that a phone can read. */
export function FlightCardPreview({ card, format }: { card: FlightCard; format: Format }): ReactElement {
  const styles = useStyles();
  const [margin, apogee, limit] = card.headlines;
  return (
    <>
      <View>
        <Text variant="note">{`Flight card · ${card.date}`}</Text>
        <Text variant="title">{card.name}</Text>
      </View>
      {card.unstable && (
        <View style={styles.stamp}>
          <Text variant="title" color="unstable">
            UNSTABLE
          </Text>
        </View>
      )}
      <Columns>
        <HeadlineView {...margin} />
        <HeadlineView {...apogee} />
      </Columns>
      <HeadlineView {...limit} />
      <MarginDiagram loadout={card.loadout} verdict={card.verdict} format={format} />
      {card.verdict.findings.map((finding) => (
        <FindingNotice key={finding.kind} finding={finding} />
      ))}
      <Columns least={280}>
        {card.sections.map(({ title, facts }) => (
          <Section key={title} title={title}>
            <Facts facts={facts} />
          </Section>
        ))}
      </Columns>
      <Section title="Checklists">
        {card.checklists.map((line, at) => (
          <Text key={at} testID="checklist-line">
            {line}
          </Text>
        ))}
      </Section>
      <Columns>
        {PEN_LINES.map((line) => (
          <View key={line} style={styles.penLine}>
            <Text variant="note">{line}</Text>
          </View>
        ))}
      </Columns>
      <Text variant="note">{CARD_FOOTNOTE}</Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stamp: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.m,
    borderWidth: 3,
    borderColor: colors.unstable,
    transform: [{ rotate: '-4deg' }],
  },
  penLine: { marginTop: SPACE.l, borderTopWidth: 1, borderColor: colors.outline },
}));

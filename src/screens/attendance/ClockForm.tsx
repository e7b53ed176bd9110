import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { Row } from '../../components/layout/Row';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Scroll } from '../../components/layout/Scroll';
import { Stack } from '../../components/layout/Stack';
import { ShiftMap } from '../../components/map/ShiftMap';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { PermissionSheet } from '../../components/sheets/PermissionSheet';
import { Fact } from '../../components/text/Fact';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useIsCramped } from '../../hooks/useIsCramped';
import { selectIsOnline } from '../../redux/selectors/connection';
import { radius, space, TIGHT_SCALE } from '../../themes/metrics';
import { MaxScaleContext } from '../../themes/text-scaling';
import { useTheme } from '../../themes/theme';
import { NoteField } from './NoteField';
import { PayStart } from './PayStart';
import { PhotoPane } from './PhotoPane';
import { PositionNotice } from './PositionNotice';
import { PositionPane } from './PositionPane';
import { SubmitButton } from './SubmitButton';
import { useClocking } from './useClocking';
import type { ClockAction } from './why-not-clock';

export interface ClockFormProps {
  clockAction: ClockAction;
  onDone: () => void;
}

export function ClockForm({
  clockAction,
  onDone,
}: ClockFormProps): React.JSX.Element {
  const { shift, direction } = clockAction;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const online = useAppSelector(selectIsOnline);
  const { lacking, position, fix, verdict, viewfinder, submit, ...form } =
    useClocking(clockAction, onDone);
  const arriving = direction === 'in';
  const flags = arriving && verdict ? verdict.flagReasons : [];
  const dispensable = !arriving && lacking?.name === 'camera';

  return (
    <ScreenBody
      footer={
        <SubmitButton
          clockAction={clockAction}
          withPhoto={viewfinder.status !== 'off' && !viewfinder.photo}
          withoutPosition={verdict !== null && !fix}
          flagged={flags.length > 0}
          disabled={!form.ready}
          submit={submit}
        />
      }
    >
      {online && <ConnectionBanner />}
      <Scroll style={styles.body}>
        {/* Under very large text, the map would push the camera out of view. */}
        {!isCramped && (
          <ShiftMap
            shift={shift}
            you={fix ?? undefined}
            covered={{ top: 0, bottom: radius.sheet }}
            style={styles.map}
          />
        )}
        <Stack
          gap="md"
          style={[styles.panel, { backgroundColor: colors.page }]}
        >
          <Stack>
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {shift.title}
            </Text>
            <Text
              variant="detail"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {format.times(shift.callTime, shift.endTime)} · {shift.venueName}
            </Text>
          </Stack>
          <Row wrap gap="md" style={styles.panes}>
            <MaxScaleContext value={TIGHT_SCALE}>
              <PositionPane
                position={position}
                looking={lacking?.name !== 'location' && !position.located}
                fix={fix}
                distanceM={verdict?.distanceM ?? null}
                flags={flags}
              />
              <PhotoPane
                viewfinder={viewfinder}
                allowed={!lacking}
                optional={!arriving}
              />
            </MaxScaleContext>
          </Row>
          <PositionNotice
            shift={shift}
            position={position}
            flags={flags}
            verdict={verdict}
          />
          {arriving && <PayStart shift={shift} />}
          {!online && <Fact icon={CloudOff}>{t('attendance.offline')}</Fact>}
          <NoteField
            invited={flags.length > 0}
            value={form.note}
            onChange={form.setNote}
          />
        </Stack>
      </Scroll>
      {lacking?.status && (
        <PermissionSheet
          permission={lacking}
          onClose={dispensable ? viewfinder.stop : navigation.goBack}
        />
      )}
      <DiscardGuard unsaved={form.note !== '' && !submit.busy && !lacking} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  map: { flexGrow: 5, minHeight: 132, marginBottom: -radius.sheet },
  panel: {
    flexGrow: 1,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  panes: { flexGrow: 1, alignItems: 'stretch', alignContent: 'stretch' },
});

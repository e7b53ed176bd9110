import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Text } from '../../../components/text/Text';

interface BriefProps {
  text: string;
}

export function Brief({ text }: BriefProps): React.JSX.Element | null {
  const { t } = useTranslation();
  return text ? (
    <RowGroup title={t('shifts.detail.brief')}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </RowGroup>
  ) : null;
}

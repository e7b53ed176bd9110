import { NumberInput, Select, TextInput } from '@mantine/core';
import { useMemo } from 'react';
import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { pickFields } from '../../../components/forms/merge';
import { unitSection } from '../../../components/inputs/unit';
import { FieldRow } from '../../../components/layout/FieldRow';
import { Page } from '../../../components/layout/Page';
import { Section } from '../../../components/layout/Section';
import { useLanguage } from '../../../lib/i18n';
import { useSession } from '../../../lib/session';
import { useT } from './locale';
import { countryOptions, zoneOptions } from './places';

const CONTACT = ['name', 'phone', 'email'] as const;
const RULES = [
  'country',
  'timezone',
  'checkInRadiusM',
  'checkInWindowMin',
  'releaseNoticeHours',
  'restHours',
  'maxDayHours',
  'payRecordYears',
] as const;

export function AgencyPage(): React.JSX.Element {
  const t = useT();
  const language = useLanguage();
  const { agency } = useSession();
  const countries = useMemo(() => countryOptions(language), [language]);
  const zones = useMemo(() => zoneOptions(agency.timezone), [agency.timezone]);
  const form = useApiForm({
    endpoint: api.editAgency,
    seen: agency.updatedAt,
    values: pickFields(agency, [...CONTACT, ...RULES]),
    labels: Object.fromEntries([
      ...CONTACT.map(field => [field, t(`common.${field}`)]),
      ...RULES.map(field => [field, t(field)]),
    ]),
    request: body => ({ body }),
    done: t('common.saved'),
  });

  return (
    <Page title={t('title')} description={t('intro')} layout="narrow">
      <Form form={form}>
        <Section
          aside
          title={t('identity')}
          description={t('identityHint', {
            currency: agency.currency,
            slug: agency.slug,
          })}
        >
          <TextInput {...form.getInputProps('name')} />
          <FieldRow>
            <Select
              searchable
              data={countries}
              description={t('countryHint')}
              {...form.getInputProps('country')}
            />
            <Select
              searchable
              data={zones}
              description={t('timezoneHint')}
              {...form.getInputProps('timezone')}
            />
          </FieldRow>
          {form.values.timezone !== agency.timezone && (
            <Notice tone="warning">{t('timezoneMoved')}</Notice>
          )}
        </Section>
        <Section aside title={t('office')} description={t('officeHint')}>
          <FieldRow>
            <TextInput type="tel" {...form.getInputProps('phone')} />
            <TextInput type="email" {...form.getInputProps('email')} />
          </FieldRow>
        </Section>
        <Section aside title={t('checkIn')} description={t('checkInHint')}>
          <FieldRow>
            <NumberInput
              description={t('radiusHint')}
              {...unitSection('m')}
              {...form.getInputProps('checkInRadiusM')}
            />
            <NumberInput
              {...unitSection('min')}
              {...form.getInputProps('checkInWindowMin')}
            />
          </FieldRow>
        </Section>
        <Section aside title={t('booking')} description={t('bookingHint')}>
          <FieldRow>
            <NumberInput
              description={t('noticeHint')}
              {...unitSection('h')}
              {...form.getInputProps('releaseNoticeHours')}
            />
            <NumberInput
              description={t('restHint')}
              {...unitSection('h')}
              {...form.getInputProps('restHours')}
            />
            <NumberInput
              description={t('maxHint')}
              {...unitSection('h')}
              {...form.getInputProps('maxDayHours')}
            />
          </FieldRow>
        </Section>
        <Section aside title={t('records')} description={t('recordsHint')}>
          <NumberInput
            {...unitSection(t('years'))}
            {...form.getInputProps('payRecordYears')}
          />
        </Section>
      </Form>
    </Page>
  );
}

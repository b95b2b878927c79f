import type { DatasetRead, ReportDefinition } from '@/api/generated';
import { narrowToGroup, parseFilter, repairDefinition } from './definition';

const DEFINITION: ReportDefinition = { dataset: 'leads', groupBy: 'stage', aggregate: 'count' };
const DATASET: DatasetRead = {
  name: 'leads',
  fields: [{ key: 'stage', type: 'text', isGroupable: true, vocabulary: 'lead_stage', label: null }],
};

test('a filter value keeps its colons', () => {
  expect(parseFilter('model:is:16:9').value).toBe('16:9');
});

test('a group replaces the alternatives on its own field and keeps the other filters', () => {
  const filters = ['stage:is:new', 'stage:is:won', 'value:min:5'];

  expect(narrowToGroup({ ...DEFINITION, filters }, 'won')).toEqual(['value:min:5', 'stage:is:won']);
});

test('repairing drops every reference to a removed field', () => {
  const brokenDefinition: ReportDefinition = {
    dataset: 'leads',
    groupBy: 'removed',
    aggregate: 'sum',
    valueField: 'removed',
    dateField: 'removed',
    filters: ['removed:is:a', 'stage:is:new'],
  };

  expect(repairDefinition(brokenDefinition, DATASET)).toEqual({
    ...DEFINITION,
    valueField: null,
    dateField: null,
    filters: ['stage:is:new'],
  });
});

import { newEntrySchema } from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { expect, test } from 'vitest';
import { newBusiness, uniquePhone } from '../support';
import { serverForFile } from '../support/serverForFile';
import { problemsOf } from './checkInSupport';

const server = serverForFile();

async function newClinic() {
  const business = await newBusiness(server, {
    fields: [
      { label: 'Pet', type: 'text', required: true },
      { label: 'Weight', type: 'number' },
      { label: 'Born', type: 'date' },
      { label: 'Animal', type: 'select', options: ['Dog', ' Cat ', '', 'Dog'] },
      { label: 'Insured', type: 'checkbox' },
    ],
  });
  const { api, locationId: id, location } = business;
  const [pet, weight, born, animal, insured] = location.fields;
  const setFields = async (fields) =>
    (await api.call('updateLocation', { id, input: { fields } })).fields;
  const edit = (entry, fields) => api.send('editEntry', { id: entry.id, input: { fields } });
  return { ...business, id, pet, weight, born, animal, insured, setFields, edit };
}

test('answers of all five types are stored clean', async () => {
  const { addGuest, pet, weight, born, animal, insured } = await newClinic();
  const ids = [pet, weight, born, animal, insured].map(({ id }) => id);
  const answers = (...values) => Object.fromEntries(ids.map((id, at) => [id, values[at]]));
  const entry = await addGuest({ fields: answers(' <b>Rex</b>', '4,5', '25/3/2020', 'cat', 'on') });
  expect(entry.fields).toEqual(answers('<b>Rex</b>', 4.5, '2020-03-25', 'Cat', true));
  expect(animal.options).toEqual(['Dog', 'Cat']);
});

test('the server and a form refuse the same answers, each by name', async () => {
  const { api, id, location, readLine, pet, weight, animal } = await newClinic();
  const fields = { [weight.id]: 'heavy', [animal.id]: 'Fox', colour: 'red' };
  const input = { phone: uniquePhone(), fields };
  const reply = await api.send('addEntry', { id, input });
  expect(problemsOf(reply)).toEqual({
    [`fields.${pet.id}`]: 'required',
    [`fields.${weight.id}`]: 'notNumber',
    [`fields.${animal.id}`]: 'notChoice',
    'fields.colour': 'fieldUnknown',
  });
  expect(() => parseInput(newEntrySchema, input, location)).toThrow(
    expect.objectContaining({ fields: reply.body.error.problems }),
  );
  expect(problemsOf(await api.send('addEntry', { id, input: { ...input, fields: [1] } }))).toEqual({
    fields: 'notAnswers',
  });
  expect((await readLine()).entries).toEqual([]);
});

test('an edit merges answers, and can clear any but a required one', async () => {
  const { addGuest, edit, pet, weight, insured } = await newClinic();
  const entry = await addGuest({ fields: { [pet.id]: 'Rex', [insured.id]: true } });
  const { body } = await edit(entry, { [weight.id]: '0', [insured.id]: null });
  expect(body.fields).toEqual({ [pet.id]: 'Rex', [weight.id]: 0 });
  expect(problemsOf(await edit(entry, { [pet.id]: ' ' }))).toEqual({
    [`fields.${pet.id}`]: 'required',
  });
});

test('renaming, retyping or deleting a field or an option loses no answer', async () => {
  const { api, id, addGuest, edit, setFields, pet, weight, born, animal } = await newClinic();
  const fields = { [pet.id]: 'Rex', [weight.id]: 4, [born.id]: '2020-03-25', [animal.id]: 'Dog' };
  const entry = await addGuest({ fields });
  const revised = await setFields([
    { ...animal, options: ['Canine', 'Cat'] },
    { ...pet, label: 'Patient' },
    { ...born, type: 'number' },
  ]);
  expect(revised.map(({ label, type, archived }) => [label, type, archived])).toEqual([
    ['Animal', 'select', false],
    ['Patient', 'text', false],
    ['Born', 'number', false],
    ['Weight', 'number', true],
    ['Born', 'date', true],
    ['Insured', 'checkbox', true],
  ]);
  expect(await setFields(revised)).toEqual(revised);

  const renamed = { ...fields, [pet.id]: 'Max' };
  expect((await edit(entry, renamed)).body.fields).toEqual(renamed);
  const prefill = await api.call('getPrefill', { id, input: { phone: entry.phone } });
  expect(prefill.fields).toEqual({ [pet.id]: 'Max' });
});

test('an add made offline is kept whole, however the fields have changed since', async () => {
  const { addGuest, setFields, pet, animal } = await newClinic();
  const madeAt = new Date(server.clock.now() - 1).toISOString();
  await setFields([
    { ...animal, options: ['Cat'] },
    { label: 'Reason', type: 'text', required: true },
  ]);
  const fields = { [pet.id]: 'Rex', [animal.id]: 'Dog' };
  expect((await addGuest({ fields, madeAt })).fields).toEqual(fields);
  expect((await addGuest({ fields, formAt: madeAt })).fields).toEqual(fields);
});

test('madeAt excuses nothing unless the fields were tightened after it', async () => {
  const { api, id, addGuest, setFields, pet, animal } = await newClinic();
  const entry = await addGuest({ fields: { [pet.id]: 'Rex' } });
  async function expectRefused(madeMs) {
    const fields = { [pet.id]: '', [animal.id]: 'Fox' };
    const input = { phone: uniquePhone(), fields, madeAt: new Date(madeMs).toISOString() };
    const problems = { [`fields.${pet.id}`]: 'required', [`fields.${animal.id}`]: 'notChoice' };
    expect(problemsOf(await api.send('addEntry', { id, input }))).toEqual(problems);
    expect(problemsOf(await api.send('editEntry', { id: entry.id, input }))).toEqual(problems);
  }
  await setFields([animal, { ...pet, label: 'Patient' }]);
  await expectRefused(server.clock.now() - 60_000);
  await setFields([pet, { ...animal, options: ['Cat'] }]);
  await expectRefused(server.clock.now());
});

test("a field's id cannot reach into another location", async () => {
  const { api, location, pet } = await newClinic();
  await newBusiness(server, { fields: [{ ...pet, label: 'Taken' }] });
  expect((await api.call('listLocations')).locations).toEqual([location]);
});

test('a bad list of fields is refused by name', async () => {
  const { api, id } = await newClinic();
  const refused = async (fields) =>
    problemsOf(await api.send('updateLocation', { id, input: { fields } }));
  const text = (label) => ({ label, type: 'text' });
  expect(
    await refused([
      text(' '),
      { label: 'Size', type: 'select' },
      { label: 'size', type: 'file' },
      null,
      7,
    ]),
  ).toEqual({
    'fields[0].label': 'required',
    'fields[1].options': 'optionsNeeded',
    'fields[2].label': 'fieldRepeated',
    'fields[2].type': 'notChoice',
    'fields[3]': 'required',
    'fields[4]': 'required',
  });
  expect(await refused(Array.from({ length: 5_000 }, (_, n) => text(`Q${n}`)))).toEqual({
    fields: 'listTooLong',
  });
  expect(await refused('Pet')).toEqual({ fields: 'notList' });
});

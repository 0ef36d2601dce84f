import { phone } from '@/services/device/fakes/phone';
import { launch } from './fakes/launch';
import { prepareFlightCard, selectFlightCard } from './flight-card';
import { changeRocket, createExample } from './rockets/thunks';
import { deleteAllData } from './settings/delete-all';

async function exportCard(store, id, day = 9) {
  const card = selectFlightCard(store.getState(), id, new Date(2027, 0, day).toISOString())!;
  const send = await store.dispatch(prepareFlightCard(card));
  await send();
}

test('the PDF is named for the rocket and the day, shared, replaced by the next, and deleted with all data', async () => {
  const store = await launch();
  const id = store.dispatch(createExample());
  store.dispatch(changeRocket(id, { name: '../Größe #2: 100%' }));
  await exportCard(store, id);
  store.dispatch(changeRocket(id, { dragFrom: 'fixed', cd: 0.6 }));
  await exportCard(store, id, 10);

  expect(phone.printed[0]).toMatchObject({
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
  expect(phone.shared[1]).toMatchObject({
    path: phone.path('Caches/flight-cards/Größe 2 100 flight card 2027-01-10.pdf'),
    content: expect.stringContaining('Cd 0.6'),
    options: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  });
  expect(phone.list('Caches/flight-cards')).toHaveLength(1);
  expect(store.getState().records.rockets[id].lastExportAt).toBe(new Date().toISOString());

  await store.dispatch(deleteAllData());
  expect([phone.list('Caches/flight-cards'), phone.list('Caches/Print')]).toEqual([[], []]);
});

test('a failed export leaves no file and no date', async () => {
  const store = await launch();
  const id = store.dispatch(createExample());
  phone.fault = (call, path) =>
    call === 'moveFile' && path.endsWith('.pdf') && Promise.reject(new Error('ENOSPC'));
  await expect(exportCard(store, id)).rejects.toThrow('ENOSPC');
  expect([store.getState().records.rockets[id].lastExportAt, phone.list('Caches/Print')]).toEqual([null, []]);
});

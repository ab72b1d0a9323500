export const getAlertsSwitch = page =>
  page.getByRole('switch', { name: 'Alerts', exact: true });

/** The titles in the preview's fake notification tray. */
export const listDisplayedTitles = page =>
  page.evaluate(() =>
    window.shapeshorePreview.push.displayedMessages.map(({ title }) => title),
  );

export const pressFirstMessage = page =>
  page.evaluate(() => {
    const { push } = window.shapeshorePreview;
    push.pressMessage(push.displayedMessages[0]);
  });

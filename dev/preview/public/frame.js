const PHONE_HEIGHT_WITH_MARGIN_PX = 900;

const appFrame = document.querySelector('iframe');

function createAccountButton(account) {
  const button = document.createElement('button');
  const loginLine = document.createElement('small');
  loginLine.textContent =
    account.email ?? [account.loginCode, ...account.pictureIds].join(' ');
  button.append(account.label, loginLine);
  button.addEventListener('click', () =>
    appFrame.contentWindow.shapeshorePreview.signIn(account),
  );
  return button;
}

function showAccountButtons() {
  const { accounts } = appFrame.contentWindow.shapeshorePreview;
  document
    .getElementById('accounts')
    .replaceChildren(...accounts.map(createAccountButton));
}

function fitPhoneToWindow() {
  const scale = Math.min(1, window.innerHeight / PHONE_HEIGHT_WITH_MARGIN_PX);
  document.querySelector('.phone').style.scale = scale;
}

appFrame.addEventListener('previewready', showAccountButtons);
appFrame.src = `/app.html${location.search}`;
window.addEventListener('resize', fitPhoneToWindow);
fitPhoneToWindow();

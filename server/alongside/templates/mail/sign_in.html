{# Mail clients need tables and inline styles. Nothing is loaded, so opening the email leaves no trace. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>Your Alongside sign-in number</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .background { background: #0A1920 !important; }
      .surface { background: #122731 !important; color: #EAF2F5 !important; }
      .code { background: #173947 !important; color: #EAF2F5 !important; }
      .muted { color: #9DB2BC !important; }
    }
  </style>
</head>
<body class="background" style="margin: 0; padding: 24px 12px; background: #F2F5F7;">
  <main>
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; margin: 0 auto; table-layout: fixed; overflow-wrap: break-word; font-family: 'Source Sans 3', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 19px; line-height: 1.45; text-align: center;">
    <tr>
      <td style="padding: 22px 16px; border-bottom: 4px solid #F6B04B; border-radius: 18px 18px 0 0; background: #0B5A73; color: #FFFFFF; font-weight: 700; letter-spacing: 4px; text-transform: uppercase;">Alongside</td>
    </tr>
    <tr>
      <td class="surface" style="padding: 32px 16px; border-radius: 0 0 18px 18px; background: #FFFFFF; color: #1C2B33;">
        <h1 style="margin: 0; font-size: 28px; font-weight: 400;">Your sign-in number</h1>
        <p class="code" style="margin: 20px 0; padding: 14px 0 14px 6px; border-radius: 14px; background: #D9EEF1; color: #1C2B33; font-size: 36px; font-weight: 700; letter-spacing: 6px;">{{ code }}</p>
        <p style="margin: 0 0 32px;">Type it into the Alongside app on your phone.</p>
        <p style="margin: 0 0 12px;">Reading this on that phone?</p>
        <a href="{{ link_url }}" style="display: inline-block; padding: 16px 32px; border-radius: 32px; background: #F6B04B; color: #1C2B33; font-size: 17px; font-weight: 700; letter-spacing: 1px; text-decoration: none; text-transform: uppercase;">Tap to sign&nbsp;in</a>
        <p class="muted" style="margin: 32px 0 0; color: #56666F; font-size: 17px;">The number and the button work once, for {{ lifetime_minutes }}&nbsp;minutes. Keep them to yourself: we will never ask you for them.</p>
      </td>
    </tr>
    <tr>
      <td class="muted" style="padding: 20px 24px; color: #56666F; font-size: 17px;">If you didn&rsquo;t ask to sign in, you can ignore this email.</td>
    </tr>
  </table>
  </main>
</body>
</html>

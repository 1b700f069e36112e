import type { ReactElement } from "react";
import { LegalLayout } from "./LegalLayout";

export function PrivacyPage(): ReactElement {
  return (
    <LegalLayout
      title="Privacy notice"
      summary="Tareline stores what it needs to sync your lists. It has no ads, analytics or cookies."
    >
      <h2>What is stored</h2>
      <ul>
        <li>
          Your email address and, if you sign in with Apple or Google, the account identifier they
          provide. There is no password.
        </li>
        <li>
          Your gear, with its prices and notes, and your kits, trips, packs and choice of units.
        </li>
        <li>Any hiker profiles you create: name, height, weight, age, sex and body type.</li>
        <li>
          When you joined, when each sign-in was last used, and whether you have Pro. Tareline never
          sees payment details.
        </li>
      </ul>
      <p>
        Your lists are kept on the server and on each phone you sign in on. Files you import are
        read on your phone. The app doesn’t read your location, contacts or photos.
      </p>

      <h2>What a shared link shows</h2>
      <p>
        A pack is private until you share it. Anyone with its link then sees the trip and pack names
        and each item’s brand, name, category, quantity, weight in your units, and whether it is
        worn or consumable. They never see your email, notes, prices, profiles or trip dates. The
        link stops working as soon as you stop sharing, or the deletion of the pack or trip syncs.
      </p>

      <h2>Who else handles data</h2>
      <ul>
        <li>Whoever runs this server can access its database.</li>
        <li>A mail provider delivers your sign-in codes.</li>
        <li>Apple or Google knows that you signed in, if you choose them.</li>
        <li>
          Where crash reporting is set up, Sentry receives errors with details of the device and app
          version, and no gear data.
        </li>
      </ul>

      <h2>Logs</h2>
      <p>
        Tareline logs the time, route and result of each request, without your email, IP address,
        searches or list contents. To limit abuse, it counts sign-in attempts against a hash of the
        email and IP address for about two hours.
      </p>

      <h2>Exporting and deleting</h2>
      <p>
        You can export your gear as a CSV file in Settings. When you delete an item, kit, trip, pack
        or profile, the server keeps it, marked as deleted, so that your other phones learn of the
        change. Deleting your account in Settings erases all of it from the database at once and
        ends every shared link. Any backups of the server keep their copy until they are replaced.
      </p>
    </LegalLayout>
  );
}

import { useRouter, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '../../api/index.js';

// Deleting an account removes the profile shortly before the sign-out.
const EXEMPT_SEGMENTS = ['profile-setup', 'delete-account'];

/** Opens Profile setup for an account without a profile: after sign-in, and again at launch. */
export function useProfileSetupRedirect() {
  const router = useRouter();
  const { status } = useSession();
  const [rootSegment] = useSegments();

  useEffect(() => {
    if (status !== 'profile-missing' || EXEMPT_SEGMENTS.includes(rootSegment)) return;
    if (rootSegment === '(auth)') router.replace('/profile-setup');
    else router.navigate('/profile-setup');
  }, [status, rootSegment, router]);
}

/** The cache that the web app fills with the course, and from which its service worker answers. */
export const COURSE_CACHE = 'course';
